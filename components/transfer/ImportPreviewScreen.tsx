import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { assignSpecies } from '../../domain/transfer/import/choices';
import type { ImportFlow } from '../../hooks/transfer/useImport';
import type { ImportPreview } from '../../services/transfer/previewImport';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { ColumnList } from './ColumnList';
import { ImportQuestions } from './ImportQuestions';
import { ImportSummary } from './ImportSummary';
import { PreviewCatches } from './PreviewCatches';
import { RowProblems } from './RowProblems';
import { UnknownSpeciesList } from './UnknownSpeciesList';

interface PreviewProps {
  flow: ImportFlow;
  preview: ImportPreview;
}

export function ImportPreviewScreen({ flow, preview }: PreviewProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { choices, changeChoices } = flow;
  const { spots, unplacedSpotNames } = preview;
  const editorProps = { layout: preview.layout, choices, onChange: changeChoices };
  const pickButton = (
    <IconButton
      icon="folder-open-outline"
      label={t('preview.changeFile')}
      onPress={flow.pickFile}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('preview.title')} actions={pickButton} />}
      footer={<PreviewFooter flow={flow} preview={preview} />}
    >
      {preview.openQuestions.includes('dateColumn') ? (
        <Notice
          tone="trophy"
          icon="help-circle-outline"
          title={t('questions.dateColumn.title')}
          message={t('questions.dateColumn.message')}
        />
      ) : (
        <ImportSummary fileName={flow.fileName} preview={preview} />
      )}
      <ImportQuestions {...editorProps} />
      <PreviewCatches catches={preview.catches} />
      {spots.length > 0 && (
        <Notice
          icon="map-marker-plus-outline"
          message={t('preview.newSpots', { count: spots.length })}
        />
      )}
      {unplacedSpotNames.length > 0 && (
        <Notice
          tone="trophy"
          icon="map-marker-off-outline"
          message={t('preview.unplacedSpots', {
            count: unplacedSpotNames.length,
            name: unplacedSpotNames[0],
          })}
        />
      )}
      <RowProblems warnings={preview.warnings} />
      <UnknownSpeciesList
        items={preview.unknownSpecies}
        onSelect={(name, species) => changeChoices(assignSpecies(choices, name, species))}
      />
      <ColumnList {...editorProps} />
    </Screen>
  );
}

function PreviewFooter({ flow, preview }: PreviewProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const { catches, openQuestions } = preview;
  const onPress = (): void => flow.confirmImport(preview);

  if (flow.previewTask.status === 'running')
    return <Button isLoading label={t('preview.updating')} onPress={onPress} />;
  if (openQuestions.length > 0)
    return (
      <Button
        isDisabled
        label={t('preview.answerFirst', { count: openQuestions.length })}
        onPress={onPress}
      />
    );
  if (catches.length === 0) return <Button label={t('chooseAnother')} onPress={flow.pickFile} />;
  return (
    <>
      {flow.saveTask.status === 'failed' && (
        <Notice tone="danger" icon="alert-circle-outline" message={t('common:saveFailed')} />
      )}
      <Button
        icon="tray-arrow-down"
        label={t('preview.confirm', { count: catches.length })}
        isLoading={flow.saveTask.status === 'running'}
        onPress={onPress}
      />
    </>
  );
}
