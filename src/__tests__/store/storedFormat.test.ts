import { readFileSync } from 'node:fs';
import { layoutOf } from '@/store/revise';
import { filesNamedBy, startTablet } from '../../../test/fakeTablet';
import { inkBox, renderPdf, tapeTogether } from '../../../test/pdf';

const read = path =>
  readFileSync(`${__dirname}/../../../test/fixtures/format-1/${path}`);

test('what format 1 stored opens whole, and prints at its size', async () => {
  const [projects, settings] = ['projects', 'settings'].map(key =>
    read(`${key}.json`).toString(),
  );
  const records = JSON.parse(projects).data;
  const tablet = await startTablet({
    values: Object.entries({ projects, settings }),
    files: filesNamedBy(records).map(path => [
      path,
      new Uint8Array(read(path)),
    ]),
  });
  expect(tablet.app.store.getState()).toEqual({
    phase: 'ready',
    setAside: false,
  });
  expect(tablet.projects()).toMatchObject(records);
  expect(tablet.app.settings.get()).toMatchObject(JSON.parse(settings).data);

  const [banner, stencil] = await Promise.all(
    records.map(({ id }) => tablet.app.openEditor(id)),
  );
  expect(layoutOf(banner.project(), banner.analysis)).toMatchObject({
    cols: 3,
    rows: 2,
  });

  stencil.setOptions({ cutMarks: false });
  await stencil.output('share');
  const pages = await renderPdf(
    tablet.files.get(stencil.project().lastPdfUri),
    100,
  );
  const { w, h } = inkBox(tapeTogether(pages, stencil.project()));
  expect([w / 100, h / 100]).toEqual([
    expect.closeTo(1.5, 1),
    expect.closeTo(1.2, 1),
  ]);
});
