import { useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '@/components/common/Button';
import { FolderOpen, Images } from '@/components/common/icons';
import { useApp } from '@/contexts/AppContext';
import { useDialogs } from '@/contexts/DialogContext';
import type { ImageSource } from '@/services/types';

/** The two buttons that pick an image and open it in the Editor. */
export function useImport(): Record<ImageSource, ButtonProps> {
  const { importer } = useApp();
  const dialogs = useDialogs();
  const navigation = useNavigation();

  const from = (source: ImageSource) => async () => {
    dialogs.close();
    const id = await importer.importFrom(source);
    if (id) {
      navigation.navigate('Project', { id });
    }
  };

  return {
    photos: {
      label: 'From Photos',
      icon: Images,
      kind: 'primary',
      onPress: from('photos'),
    },
    files: { label: 'From Files', icon: FolderOpen, onPress: from('files') },
  };
}
