import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { deviceServices } from './src/services/device';

const DeviceApp = () => <App services={deviceServices} />;

AppRegistry.registerComponent(name, () => DeviceApp);
