import type { ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useMeasured } from '@/hooks/useMeasured';
import { space, themedStyles } from '@/theme';
import { FormScroll } from './FormScroll';

const PANEL_WIDTH = 360;
/** Fixed, so that the stage holds still when a note appears in the panel. */
const PANEL_HEIGHT = 490;
const COLUMN_WIDTH = 280;
const SIDE_BY_SIDE_FROM = 640;
/** Under this height, as on a phone with its keyboard up, the footer scrolls too. */
const PINNED_FOOTER_FROM = 260;

interface Props {
  header: ReactNode;
  stage: ReactNode;
  /** Side by side where the panel is wide enough. */
  columns: [ReactNode, ReactNode];
  summary: ReactNode;
  actions: ReactNode;
}

/** A stage with a panel of controls: beside it in landscape, otherwise below. */
export function Workspace({ header, stage, columns, summary, actions }: Props) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [body, onLayout] = useMeasured();
  const beside = width > height && width >= SIDE_BY_SIDE_FROM;
  const pinned = !body || body.height >= PINNED_FOOTER_FROM;

  const footer = (
    <>
      <View style={[styles.column, styles.summary]}>{summary}</View>
      <View style={styles.column}>{actions}</View>
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <SafeAreaView
        edges={['left', 'right', 'bottom']}
        onLayout={onLayout}
        style={[styles.body, beside && styles.row]}
      >
        <View style={styles.stage}>{stage}</View>
        <View
          style={
            beside
              ? styles.panelBeside
              : [
                  styles.panelBelow,
                  { height: Math.min(height / 2, PANEL_HEIGHT) },
                ]
          }
        >
          <FormScroll contentStyle={[styles.columns, styles.controls]}>
            <View style={styles.column}>{columns[0]}</View>
            <View style={styles.column}>{columns[1]}</View>
            {!pinned && footer}
          </FormScroll>
          {pinned && (
            <View style={[styles.columns, styles.footer]}>{footer}</View>
          )}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.card },
  body: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.desk },
  panelBeside: {
    width: PANEL_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  panelBelow: { flexShrink: 1, borderTopWidth: 1, borderColor: colors.border },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.huge,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  controls: { rowGap: space.md },
  column: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: COLUMN_WIDTH,
    gap: space.md,
  },
  summary: { justifyContent: 'center', gap: 0 },
  footer: { rowGap: space.sm, borderTopWidth: 1, borderColor: colors.border },
}));
