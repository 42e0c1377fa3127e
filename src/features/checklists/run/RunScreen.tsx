import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/AppBar';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { showSuccessToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';

import { getRunTitle } from '../descriptions';
import type { Run } from '../runRules';
import { useRunStatus } from '../useRunStatus';
import { RunBanner } from './RunBanner';
import { RunFooter } from './RunFooter';
import { RunItems } from './RunItems';
import { useAnswerEditor } from './useAnswerEditor';
import { useRun } from './useRun';
import { useRunWrites } from './useRunWrites';

interface RunViewProps {
  run: Run;
  isUnstarted: boolean;
  onRefresh: () => unknown;
}

function RunView({ run, isUnstarted, onRefresh }: RunViewProps) {
  const { t } = useTranslation('checklists');
  const { status, statusLine } = useRunStatus(run);
  const { saveAnswer, submitRun } = useRunWrites(run, isUnstarted);
  const editor = useAnswerEditor(run, saveAnswer);
  const { discardDialog } = useDiscardGuard(editor.isDirty);

  function openProcedure() {
    const versionQuery = run.sopVersion ? `?version=${run.sopVersion}` : '';
    router.navigate(`/sops/${run.sopId}${versionQuery}`);
  }

  function leaveSubmittedRun() {
    showSuccessToast(t('run.submittedToast', { name: getRunTitle(run) }));
    navigateBack();
  }

  return (
    <Screen
      title={getRunTitle(run)}
      subtitle={statusLine}
      actions={
        run.sopId && (
          <IconButton icon="book-outline" label={t('run.openProcedure')} onPress={openProcedure} />
        )
      }
      accessory={
        status !== 'done' && (
          <ProgressBar progress={run.completedItemCount / run.itemCount} label={statusLine} />
        )
      }
      banner={<RunBanner run={run} status={status} />}
      footer={
        !editor.isReadOnly && (
          <RunFooter run={run} editor={editor} onSubmit={() => submitRun(leaveSubmittedRun)} />
        )
      }
      onRefresh={isUnstarted ? undefined : onRefresh}
    >
      <RunItems run={run} editor={editor} />
      {discardDialog}
    </Screen>
  );
}

export function RunScreen() {
  const { t } = useTranslation('checklists');
  const { id, templateId } = useLocalSearchParams<{ id: string; templateId?: string }>();
  const query = useRun(id, templateId);

  if (query.data) {
    return <RunView run={query.data} isUnstarted={query.isUnstarted} onRefresh={query.refetch} />;
  }
  return (
    <Screen title={t('run.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
