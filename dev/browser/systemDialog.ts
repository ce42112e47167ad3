/** Stands in for a dialog of the system. Resolves with the choice, or '' on Escape. */
export function ask(
  question: string,
  choices: string[],
  pictureOf?: (choice: string) => HTMLElement | undefined,
) {
  const heading = document.createElement('h2');
  heading.textContent = question;

  const form = document.createElement('form');
  form.method = 'dialog';
  for (const choice of choices) {
    const button = document.createElement('button');
    button.value = choice;
    button.append(pictureOf?.(choice) ?? '', choice);
    form.append(button);
  }

  const dialog = document.createElement('dialog');
  dialog.ariaLabel = question;
  dialog.append(heading, form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise<string>(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
