version: 2
updates:
  - package-ecosystem: npm
    directory: /
    schedule:
      interval: monthly
    groups:
      react-native:
        patterns: [react, react-dom, react-native, '@react-native/*']
      navigation:
        patterns: ['@react-navigation/*']
      animation:
        patterns: [react-native-reanimated, react-native-worklets]
      skia:
        patterns: ['@shopify/react-native-skia', canvaskit-wasm]
  - package-ecosystem: bundler
    directory: /
    schedule:
      interval: monthly
  - package-ecosystem: github-actions
    directory: /
    schedule:
      interval: monthly
