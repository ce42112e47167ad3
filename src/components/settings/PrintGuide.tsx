import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { radius, space, themedStyles } from '@/theme';
import { Card } from './Card';

const STEPS = [
  [
    'Load the same paper',
    'Put the project’s paper in the printer, and choose that size in the print dialog. Letter and A4 look alike, but are not the same.',
  ],
  [
    'Print at 100%, single-sided',
    'Choose Actual Size or 100%. Turn off Fit to Page, borderless and double-sided printing.',
  ],
  [
    'Measure the bar',
    'Print one sheet first. The bar at its foot must measure exactly 1 in (25.4 mm). If it does not, the print was scaled: export the PDF and print it from an app that offers Actual Size.',
  ],
  [
    'Lay out the sheets',
    'Each sheet is labelled by row and column. R1\u00a0C1 is the top left, and R1\u00a0C2 is to its right. A missing label is a blank sheet that was skipped.',
  ],
  [
    'Cut',
    'Cut off a sheet’s left and top margins where it has a neighbour. Cut from one solid mark to the solid mark opposite. Rule both lines first, since one cut takes a mark of the other.',
  ],
  [
    'Join',
    'Lay each cut edge on its neighbour’s dashed marks (the solid ones, with no overlap), so that the artwork runs on unbroken. Tape each row, then join the rows.',
  ],
];

export function PrintGuide() {
  const styles = useStyles();
  return (
    <Card title="Print guide">
      {STEPS.map(([title, text], index) => (
        <View key={title} style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" color="accent">
              {index + 1}
            </Text>
          </View>
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Text color="textMuted">{text}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1, gap: 2, paddingTop: space.xs },
}));
