import type { FallbackProps } from 'react-error-boundary';
import { TriangleAlert } from '@/components/common/icons';
import { MessagePage } from '@/components/common/MessagePage';

export const CrashPage = ({ resetErrorBoundary }: FallbackProps) => (
  <MessagePage
    icon={TriangleAlert}
    tone="danger"
    title="Something went wrong"
    body="Trimspan ran into an unexpected error. Your projects are still on this device."
    buttons={[
      {
        label: 'Back to Projects',
        kind: 'primary',
        onPress: resetErrorBoundary,
      },
    ]}
  />
);
