import { Image, View } from 'react-native';
import { ImageOff } from '@/components/common/icons';
import { useFileUri } from '@/hooks/useFileUri';
import { cropOf, type Project } from '@/store/project';
import { onPaper, space, themedStyles, useTheme } from '@/theme';

const ASPECT = 4 / 3;
/** A crop smaller than this share of the image would blur in the small file. */
const SHARP_SHARE = 0.6;

/** The artwork as it prints: trimmed, mirrored and on white. */
export function Thumbnail({
  project,
  width,
}: {
  project: Project;
  width: number;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { pixelW, pixelH, mirrored } = project;
  const crop = cropOf(project);
  const sharp =
    Math.max(crop.w, crop.h) >= SHARP_SHARE * Math.max(pixelW, pixelH);
  const { value: uri, error } = useFileUri(
    sharp ? project.thumbUri : project.previewUri,
  );

  const height = width / ASPECT;
  const scale = Math.min(
    (width - space.huge) / crop.w,
    (height - space.huge) / crop.h,
  );
  const window = { width: crop.w * scale, height: crop.h * scale };
  const whole = {
    left: -crop.x * scale,
    top: -crop.y * scale,
    width: pixelW * scale,
    height: pixelH * scale,
  };

  return (
    <View style={[styles.mat, { height }]}>
      {error ? (
        <ImageOff size={32} color={colors.textMuted} />
      ) : (
        <View style={[styles.paper, window, mirrored && styles.mirrored]}>
          {!!uri && (
            <Image
              source={{ uri }}
              resizeMode="stretch"
              style={[styles.image, whole]}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  mat: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  paper: {
    minWidth: 1,
    minHeight: 1,
    overflow: 'hidden',
    backgroundColor: onPaper.paper,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  image: { position: 'absolute' },
}));
