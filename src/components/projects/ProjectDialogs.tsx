import { useState } from 'react';
import { Dialog } from '@/components/common/Dialog';
import { Field } from '@/components/common/Field';
import { Copy, Layers, Pencil, Trash } from '@/components/common/icons';
import { useApp } from '@/contexts/AppContext';
import { useDialogs } from '@/contexts/DialogContext';
import type { Project } from '@/store/project';
import { messageFor } from '@/UserError';

interface Props {
  project: Project;
}

/** Closes the dialog, does the work, and says so if it fails. */
function useAttempt() {
  const { notices } = useApp();
  const { close } = useDialogs();
  return (work: Promise<void>, failure: string) => {
    close();
    work.catch(error => notices.show(messageFor(error, failure)));
  };
}

function RenameDialog({ project }: Props) {
  const { library } = useApp();
  const { close } = useDialogs();
  const [name, setName] = useState(project.name);
  const [error, setError] = useState<string | null>(null);

  function save() {
    const problem = library.rename(project.id, name);
    setError(problem);
    if (!problem) {
      close();
    }
  }

  return (
    <Dialog
      icon={Pencil}
      title="Rename project"
      onClose={close}
      buttons={[
        { label: 'Cancel', onPress: close },
        { label: 'Save', kind: 'primary', onPress: save },
      ]}
    >
      <Field
        label="Name"
        autoFocus
        value={name}
        error={error}
        onChangeText={text => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}

function DeleteDialog({ project }: Props) {
  const { deleteProject } = useApp();
  const { close } = useDialogs();
  const attempt = useAttempt();
  return (
    <Dialog
      icon={Trash}
      tone="danger"
      title={`Delete “${project.name}”?`}
      body="This removes the project and its copy of the image. Your original stays where it is."
      onClose={close}
      buttons={[
        { label: 'Cancel', onPress: close },
        {
          label: 'Delete',
          kind: 'danger',
          onPress: () =>
            attempt(
              deleteProject(project.id),
              'The project could not be deleted.',
            ),
        },
      ]}
    />
  );
}

export function ProjectMenu({ project }: Props) {
  const { library } = useApp();
  const { open, close } = useDialogs();
  const attempt = useAttempt();
  return (
    <Dialog
      icon={Layers}
      title={project.name}
      onClose={close}
      closesOnOutsideTap
      buttons={[
        {
          label: 'Rename',
          icon: Pencil,
          onPress: () => open(<RenameDialog project={project} />),
        },
        {
          label: 'Duplicate',
          icon: Copy,
          onPress: () =>
            attempt(
              library.duplicate(project.id),
              'The project could not be duplicated.',
            ),
        },
        {
          label: 'Delete',
          icon: Trash,
          kind: 'danger',
          onPress: () => open(<DeleteDialog project={project} />),
        },
        { label: 'Cancel', kind: 'plain', onPress: close },
      ]}
    />
  );
}
