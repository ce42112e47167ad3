import { useEffect, useLayoutEffect } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useApp } from '@/contexts/AppContext';
import { useDialogs } from '@/contexts/DialogContext';
import { radius, space, themedStyles } from '@/theme';
import { FormScroll } from './FormScroll';
import { Message, type MessageProps } from './Message';

interface Props extends MessageProps {
  /** What the system's Back action does. */
  onClose: () => void;
  /** For menus, where a stray tap outside loses nothing. */
  closesOnOutsideTap?: boolean;
}

export function Dialog({ onClose, closesOnOutsideTap, ...message }: Props) {
  const styles = useStyles();
  const { services } = useApp();
  const { cover } = useDialogs();
  const { title } = message;

  useLayoutEffect(() => cover(), [cover]);
  useEffect(() => services.interceptBack(onClose), [services, onClose]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <SafeAreaView style={styles.stage}>
        {closesOnOutsideTap && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onClose}
          />
        )}
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.card}
        >
          <FormScroll contentStyle={styles.content}>
            <Message {...message} />
          </FormScroll>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { padding: space.xxl },
}));
