import { readFileSync } from 'node:fs';
import { nativeGraphics } from '@/imaging/native';
import { loadNodeGraphics } from '../dev/node/graphics';

/** Follows the installed C++, so that the tests fail if its patch is lost. */
const NATIVE_READS_SRGB = readFileSync(
  require.resolve('@shopify/react-native-skia/cpp/api/JsiSkImageInfo.h'),
  'utf8',
).includes('SkColorSpace::MakeSRGB()');

/** What the pretend system font draws for characters that Inter lacks. */
const SYSTEM_GLYPHS = /[龍🌹\u0590-\u06ff]/gu;

/**
 * The device's graphics on CanvasKit, wrapped to behave as the package's C++
 * does where the two differ. It offers no GPU surface.
 */
export async function loadDeviceSkia({ readsSrgb = NATIVE_READS_SRGB } = {}) {
  const { skia: web, readFont } = await loadNodeGraphics();
  const usage = { decodes: 0, canvases: [], alive: new Set() };

  function tracked(object) {
    const dispose = object.dispose.bind(object);
    usage.alive.add(object);
    return Object.assign(object, {
      dispose() {
        usage.alive.delete(object);
        dispose();
      },
    });
  }

  /** Without a colour space, `readPixels` hands over the file's own numbers. */
  function unconverted(image) {
    const { ref } = image;
    const read = ref.readPixels.bind(ref);
    ref.readPixels = (x, y, info) =>
      read(x, y, { ...info, colorSpace: ref.getColorSpace() });
    return image;
  }

  /** Knows its size, and decodes the whole file whenever pixels are needed. */
  function lazyImage(data) {
    const header = web.Image.MakeImageFromEncoded(data);
    function decode() {
      usage.decodes++;
      const image = web.Image.MakeImageFromEncoded(data);
      return tracked(readsSrgb ? image : unconverted(image));
    }
    return (
      header &&
      Object.assign(tracked(header), {
        makeNonTextureImage: decode,
        readPixels: (...area) => decode().readPixels(...area),
      })
    );
  }

  function makeSurface(width, height) {
    const surface = web.Surface.Make(width, height);
    const canvas = surface.getCanvas();
    const drawRect = canvas.drawImageRectOptions.bind(canvas);
    // Skia turns mipmaps off under the strict source rectangle that C++ asks for.
    canvas.drawImageRectOptions = (image, from, to, filter) =>
      drawRect(image, from, to, filter, 0);
    return Object.assign(tracked(surface), {
      getCanvas() {
        usage.canvases.push({ width, height });
        return canvas;
      },
    });
  }

  const systemFonts = web.TypefaceFontProvider.Make();
  const fontData = web.Data.fromBytes(await readFont());
  systemFonts.registerFont(
    web.Typeface.MakeFreeTypeFaceFromData(fontData),
    'System',
  );

  function makeBuilder(style) {
    const inner = web.ParagraphBuilder.Make(style, systemFonts);
    const builder = {
      pushStyle: text =>
        inner.pushStyle({ ...text, fontFamilies: ['System'] }) && builder,
      addText: text =>
        inner.addText(text.replace(SYSTEM_GLYPHS, 'W')) && builder,
      build() {
        const paragraph = tracked(inner.build());
        paragraph.extendedVisit = visit =>
          paragraph.ref
            .getShapedLines()
            .forEach(({ runs }, line) =>
              [...runs, null].forEach(run => visit(line, run)),
            );
        return paragraph;
      },
    };
    return builder;
  }

  const skia = {
    ...web,
    Data: {
      fromURI: async uri => tracked(await web.Data.fromURI(uri)),
      // Copies the whole buffer, whatever part of it the view covers.
      fromBytes: ({ buffer }) =>
        tracked(web.Data.fromBytes(new Uint8Array(buffer.slice(0)))),
    },
    Image: {
      MakeImageFromEncoded: lazyImage,
      MakeImage: (...pixels) => tracked(web.Image.MakeImage(...pixels)),
    },
    Surface: { Make: makeSurface },
    ParagraphBuilder: { Make: makeBuilder },
  };
  return { ...nativeGraphics(skia, readFont), usage };
}

/** For `describe.each`: both builds of Skia that the app runs on. */
export const BOTH_GRAPHICS = [
  ['CanvasKit', loadNodeGraphics],
  ['a device', () => loadDeviceSkia()],
];
