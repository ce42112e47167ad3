import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { LayoutGrid, Plus } from '@/components/common/icons';
import { MessagePage } from '@/components/common/MessagePage';
import { SourceDialog } from '@/components/projects/ImportDialogs';
import { ProjectGrid } from '@/components/projects/ProjectGrid';
import { useImport } from '@/components/projects/useImport';
import { useApp } from '@/contexts/AppContext';
import { useDialogs } from '@/contexts/DialogContext';

export function ProjectsScreen() {
  const projects = useStore(useApp().library.store, state => state.value);
  const dialogs = useDialogs();
  const { photos, files } = useImport();

  return (
    <>
      <Header title="Projects">
        <Button
          label="New project"
          kind="primary"
          icon={Plus}
          iconOnly
          onPress={() => dialogs.open(<SourceDialog />)}
        />
      </Header>
      {projects.length ? (
        <ProjectGrid projects={projects} />
      ) : (
        <MessagePage
          icon={LayoutGrid}
          title="No projects yet"
          body="Pick a JPG or PNG, type its size in inches, and print sheets that tape together at exactly that size."
          buttons={[photos, files]}
        />
      )}
    </>
  );
}
