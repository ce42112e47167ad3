import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner } from '@/components/common/Banner';
import { CircleAlert, Info } from '@/components/common/icons';
import { useApp } from '@/contexts/AppContext';
import { space } from '@/theme';

const SHOWN_MS = { info: 3000, error: 8000 };

export function Toast() {
  const { notices } = useApp();
  const { notice } = useStore(notices.store);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (notice) {
      const timer = setTimeout(notices.dismiss, SHOWN_MS[notice.tone]);
      return () => clearTimeout(timer);
    }
  }, [notice, notices]);

  return (
    notice && (
      <View style={[styles.toast, { top }]}>
        <Banner
          icon={notice.tone === 'error' ? CircleAlert : Info}
          tone={notice.tone === 'error' ? 'danger' : 'accent'}
          message={notice.message}
          onDismiss={notices.dismiss}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    // Clear of the header, whose buttons stay usable.
    marginTop: 72,
    pointerEvents: 'box-none',
  },
});
