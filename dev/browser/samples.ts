import { seededRandom } from '../random';

type Pen = OffscreenCanvasRenderingContext2D;

const TURN = 2 * Math.PI;

function disc(x: number, y: number, radius: number) {
  const path = new Path2D();
  path.arc(x, y, radius, 0, TURN);
  return path;
}

const petal = (from: number, to: number, width: number) =>
  new Path2D(
    `M0 ${from} C${width} ${from + (to - from) * 0.45} ${width * 0.6} ${to - width * 0.7} 0 ${to}` +
      `C${-width * 0.6} ${to - width * 0.7} ${-width} ${from + (to - from) * 0.45} 0 ${from}`,
  );

function stencil(pen: Pen) {
  pen.translate(1200, 1200);
  pen.strokeStyle = pen.fillStyle = '#2b1a5e';
  pen.lineWidth = 7;
  [40, 110, 130].forEach(radius => pen.stroke(disc(0, 0, radius)));
  for (let step = 0; step < 24; step++) {
    if (step % 2) {
      pen.stroke(petal(340, 660, 130));
      pen.stroke(petal(400, 600, 65));
      pen.fill(disc(0, 710, 14));
    } else {
      pen.stroke(petal(130, 420, 95));
      pen.fill(petal(200, 350, 30));
      pen.stroke(petal(560, 860, 125));
      pen.fill(petal(630, 790, 45));
    }
    pen.rotate(TURN / 24);
  }
}

/** Drawn at 150 pixels an inch, the scale that a new project starts at. */
function pattern(pen: Pen) {
  pen.fillStyle = '#fff';
  pen.fillRect(0, 0, 2400, 3300);
  const bodice = new Path2D(
    'M450 900 Q900 900 930 420 L1620 660 Q1400 1450 1950 1560 L1800 2760 L1330 2830 L1150 1900 L1050 2850 L450 2880Z',
  );
  pen.strokeStyle = pen.fillStyle = '#1c1c1c';
  pen.lineWidth = 8;
  pen.stroke(bodice);
  pen.lineWidth = 5;
  pen.stroke(
    new Path2D(
      'M620 1250V2550 M585 1320L620 1250L655 1320 M585 2480L620 2550L655 2480',
    ),
  );
  pen.strokeRect(1400, 2150, 150, 150);
  pen.textAlign = 'center';
  pen.font = '84px Inter-SemiBold';
  pen.fillText('BODICE FRONT', 1130, 1520);
  pen.font = '52px Inter-Regular';
  pen.fillText('Cut 1 on the fold', 1130, 1620);
  pen.fillText('1 in', 1475, 2245);
}

function sketch(pen: Pen) {
  const random = seededRandom(7);
  const light = pen.createLinearGradient(0, 0, 1500, 2000);
  light.addColorStop(0, '#f1ebdc');
  light.addColorStop(1, '#dcd4c0');
  pen.fillStyle = light;
  pen.fillRect(0, 0, 1500, 2000);
  pen.strokeStyle = pen.fillStyle = '#4a4640';
  pen.fill(disc(150, 260, 1.6));
  pen.fill(disc(1360, 1790, 1.6));

  pen.lineWidth = 3;
  pen.translate(680, 1650);
  pen.rotate(TURN / 2 - 0.12);
  for (let length = 380; length > 60; length -= 28) {
    pen.stroke(new Path2D('M0 0V100'));
    pen.translate(0, 100);
    for (const angle of [1.05, -2.1]) {
      pen.rotate(angle);
      pen.stroke(petal(0, length, length / 7));
      pen.stroke(new Path2D(`M0 0V${length * 0.8}`));
    }
    pen.rotate(1.09);
  }

  const grainy = pen.getImageData(0, 0, 1500, 2000);
  for (let at = 0; at < grainy.data.length; at++) {
    grainy.data[at] += at % 4 === 3 ? 0 : (random() - 0.5) * 10;
  }
  pen.putImageData(grainy, 0, 0);
}

function poster(pen: Pen) {
  const sky = pen.createLinearGradient(0, 0, 0, 1700);
  ['#22265c', '#c8507a', '#ffc27a'].forEach((color, index) =>
    sky.addColorStop(index / 2, color),
  );
  pen.fillStyle = sky;
  pen.fillRect(0, 0, 1800, 2400);
  pen.fillStyle = '#fff1cf';
  pen.fill(disc(1150, 1300, 290));
  pen.textAlign = 'center';
  pen.font = '230px Inter-SemiBold';
  pen.fillText('HIGH TRAIL', 900, 480);
  pen.font = '80px Inter-Regular';
  pen.fillText('Sunrise walks, all summer', 900, 630);
  const ridges = {
    '#7a3f7d': 'M0 1560L420 1130L760 1500L1010 1380L1400 1620L1800 1330',
    '#47306b': 'M0 1750L300 1600L700 1860L1230 1560L1800 1900',
    '#1d1f47': 'M0 2080L520 1900L1000 2130L1480 1980L1800 2120',
  };
  for (const [color, ridge] of Object.entries(ridges)) {
    pen.fillStyle = color;
    pen.fill(new Path2D(`${ridge}V2400H0Z`));
  }
}

interface Sample {
  width: number;
  height: number;
  mime: string;
  draw(pen: Pen): void;
}

export const SAMPLES: Record<string, Sample> = {
  'Mandala stencil': {
    width: 2400,
    height: 2400,
    mime: 'image/png',
    draw: stencil,
  },
  'Bodice pattern': {
    width: 2400,
    height: 3300,
    mime: 'image/png',
    draw: pattern,
  },
  'Fern sketch': {
    width: 1500,
    height: 2000,
    mime: 'image/jpeg',
    draw: sketch,
  },
  'Trail poster': {
    width: 1800,
    height: 2400,
    mime: 'image/jpeg',
    draw: poster,
  },
};

export function drawSample(name: string) {
  const { width, height, mime, draw } = SAMPLES[name];
  const canvas = new OffscreenCanvas(width, height);
  draw(canvas.getContext('2d', { willReadFrequently: true })!);
  return canvas.convertToBlob({ type: mime, quality: 0.9 });
}
