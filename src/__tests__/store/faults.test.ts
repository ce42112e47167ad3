import fc from 'fast-check';
import { borderedPng } from '../../../test/drawings';
import { filesNamedBy, isWrite, startTablet } from '../../../test/fakeTablet';

const inEditor = act => async (tablet, id) => {
  const editor = await tablet.app.openEditor(id);
  await act(editor);
  await editor.close();
};

const OPERATIONS = {
  import: tablet => tablet.import(),
  edit: inEditor(editor =>
    editor.setOptions({ mirrored: !editor.project().mirrored }),
  ),
  trim: inEditor(editor => editor.setTrim(!editor.project().trimEnabled)),
  rename: async (tablet, id) =>
    tablet.app.library.rename(id, `Lily ${tablet.calls.length}`),
  duplicate: (tablet, id) => tablet.app.library.duplicate(id),
  export: inEditor(editor => {
    editor.setOptions({ cutMarks: !editor.project().cutMarks });
    return editor.output('share');
  }),
  delete: (tablet, id) => tablet.app.deleteProject(id),
};

/** Runs an operation with a fault at its nth write, and reports what happened. */
async function runWithFault(tablet, operation, id, fault, nth) {
  let struck = null;
  let writes = 0;
  tablet.intercept = call => {
    if (isWrite(call) && writes++ === nth) {
      struck = call;
      if (fault === 'failure') {
        throw new Error('The disk is full');
      }
      tablet.stop();
    }
  };
  let thrown;
  const work = OPERATIONS[operation](tablet, id)
    .catch(error => (thrown = error.message))
    .then(tablet.app.flush)
    .then(() => new Promise(setImmediate));
  await Promise.race([work, tablet.stopped]);
  const { importer, exporter } = tablet.app;
  const shown = [
    thrown,
    tablet.notice(),
    importer.store.getState().message,
    exporter.store.getState().message,
  ];
  return { struck, shown: shown.filter(Boolean) };
}

async function expectWhole(tablet) {
  const image = await borderedPng();
  expect(tablet.app.store.getState()).toEqual({
    phase: 'ready',
    setAside: false,
  });
  expect(filesNamedBy(tablet.projects())).toEqual(
    expect.arrayContaining([...tablet.files.keys()]),
  );
  for (const { id, status, imageUri } of tablet.projects()) {
    expect(status).not.toBe('exporting');
    expect(image.equals(tablet.files.get(imageUri))).toBe(true);
    await tablet.app.openEditor(id);
    // It opened from what was stored, with no need to scan again.
    expect(tablet.calls).not.toContainEqual(['uri', imageUri]);
  }
  for (const [, pdf] of [...tablet.files].filter(([path]) =>
    path.endsWith('.pdf'),
  )) {
    expect(Buffer.from(pdf.slice(-8)).toString()).toContain('%%EOF');
  }
}

describe.each(['failure', 'stop'])('a %s at each write in turn', fault => {
  let before;
  beforeAll(async () => {
    before = await startTablet();
    await before.import(undefined, 'Fern.png');
    await (await before.open()).output('share');
    await before.app.flush();
  });

  test.each(Object.keys(OPERATIONS))('of %s loses nothing', async operation => {
    const [subject, other] = before.stored();
    let nth = 0;
    for (; ; nth++) {
      const tablet = await before.restart();
      const { struck, shown } = await runWithFault(
        tablet,
        operation,
        subject.id,
        fault,
        nth,
      );
      const after = await tablet.restart();
      await expectWhole(after);
      expect(after.projects()).toContainEqual(other);
      expect(
        operation === 'delete' || !!after.app.library.find(subject.id),
      ).toBe(true);

      // A failure either is made up for, or is told in these words.
      const tookEffect =
        JSON.stringify(after.stored()) !== JSON.stringify(before.stored());
      expect(fault === 'stop' || tookEffect || shown.length > 0).toBe(true);
      expect(shown).toEqual(
        shown.map(() => 'Not enough space to save this project.'),
      );
      if (!struck) {
        break;
      }
    }
    expect(nth).toBeGreaterThan(2);
  });
});

test('a random sequence of operations and faults loses nothing', async () => {
  const steps = fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    fault: fc.constantFrom('failure', 'stop'),
    nth: fc.nat(14),
    pick: fc.nat(),
  });
  let tablet = await startTablet();
  for (const { operation, fault, nth, pick } of fc.sample(steps, {
    seed: 5,
    numRuns: 150,
  })) {
    await tablet.app.flush();
    const others = tablet.stored();
    const [subject] = others.splice(pick % others.length, 1);
    await runWithFault(
      tablet,
      subject ? operation : 'import',
      subject?.id,
      fault,
      nth,
    );
    tablet = await tablet.restart();
    await expectWhole(tablet);
    expect(tablet.projects()).toEqual(expect.arrayContaining(others));
    expect(
      !subject ||
        operation === 'delete' ||
        !!tablet.app.library.find(subject.id),
    ).toBe(true);
  }
});
