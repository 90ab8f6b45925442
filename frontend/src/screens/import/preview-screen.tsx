import { t, type ImportOptions, type ImportPreview } from '@flatmate/core';
import { useEffect, useState, type ReactNode } from 'react';
import { fieldOf, messageOf } from '../../offline/failure';
import {
  runningImportOf,
  useImportFile,
  useImportPreview,
  useImports,
  type Upload,
} from '../../api/imports';
import { useStore } from '../../offline/use-store';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  ListScreen,
  LoadingState,
  Screen,
  showToast,
  Text,
} from '../../components';
import { useAppNavigation, useOpenTab } from '../../navigation/hooks';
import { failedWith } from '../../offline/transport';
import { SPACE } from '../../theme';
import { chooseFile, chosenFile } from './chosen-file';
import { ImportProgress } from './import-progress';
import { LeftOutRow } from './left-out-row';
import { isMember, peopleOption, type Match } from './matches';
import { PeoplePanel } from './people-panel';
import { SPELLING_QUESTIONS, SpellingQuestion } from './spelling-question';
import { SummaryPanel } from './summary-panel';

function ChooseFile({
  hint,
  label,
}: {
  hint: string;
  label: string;
}): ReactNode {
  return (
    <EmptyState
      icon="file-alert-outline"
      hint={hint}
      action={{ label, onPress: () => void chooseFile() }}
    />
  );
}

function RunningImport(): ReactNode {
  return <ImportProgress running={runningImportOf(useImports(true).data)} />;
}

interface NoPreviewProps {
  error: unknown;
  onAnswer: (spelling: ImportOptions) => void;
  onRetry: () => void;
}

function NoPreview({ error, onAnswer, onRetry }: NoPreviewProps): ReactNode {
  if (!error) return <LoadingState label={t('Reading the file')} />;
  const question = SPELLING_QUESTIONS[fieldOf(error) ?? ''];
  if (question) {
    return (
      <SpellingQuestion
        {...question}
        cause={messageOf(error)}
        onAnswer={onAnswer}
      />
    );
  }
  return failedWith(error, 400, 409, 413) ? (
    <ChooseFile hint={messageOf(error)} label={t('Choose another file')} />
  ) : (
    <ErrorState error={error} onRetry={onRetry} />
  );
}

function actionFor({ rows, categorisedRows }: ImportPreview): string {
  if (rows.new > 0) {
    return t('Import {count, plural, one {# row} other {# rows}}', {
      count: rows.new,
    });
  }
  return categorisedRows > 0
    ? t('Fill in the categories')
    : t('Nothing new to import');
}

function FileCheck({ file }: { file: Upload }): ReactNode {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const [spelling, setSpelling] = useState<ImportOptions>({});
  const [chosenMatches, setChosenMatches] = useState<Match[]>();
  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = useImportPreview(file, {
    ...spelling,
    // Whether a new name lives here changes nothing in the preview, and each preview uploads the file.
    people:
      chosenMatches &&
      peopleOption(
        chosenMatches.map((match) => (isMember(match) ? match : null)),
      ),
  });
  const importing = useImportFile(file);

  if (!preview) {
    return (
      <Screen>
        <NoPreview
          error={isFetching ? null : error}
          onAnswer={(answer) => setSpelling({ ...spelling, ...answer })}
          onRetry={() => void refetch()}
        />
      </Screen>
    );
  }

  const matches = chosenMatches ?? preview.people.map(({ userId }) => userId);
  const unanswered = preview.people.find((_, column) => !matches[column]);

  async function add(): Promise<void> {
    const done = await importing.attempt({
      ...spelling,
      people: peopleOption(matches),
    });
    // The flat may have changed, or the import may have gone through after all.
    if (!done) return void refetch();
    const count = done.answer.rows.new;
    showToast(
      count > 0
        ? t('Imported {count, plural, one {# row} other {# rows}}', { count })
        : t('Categories filled in'),
    );
    if (navigation.isFocused()) openTab('Expenses');
  }

  const leftOut = preview.problems.filter(({ kind }) => kind !== 'totals');
  const hasNewRows = preview.rows.new > 0;
  return (
    <ListScreen
      gap={0}
      ListHeaderComponent={
        <Column style={{ marginBottom: SPACE.page }}>
          <SummaryPanel
            fileName={file.name}
            preview={preview}
            isRounding={spelling.fractions === 'round'}
            onRounding={
              importing.isPending
                ? undefined
                : (isOn) =>
                    setSpelling({
                      ...spelling,
                      fractions: isOn ? 'round' : undefined,
                    })
            }
          />
          <PeoplePanel
            people={preview.people}
            matches={matches}
            onChange={importing.isPending ? undefined : setChosenMatches}
          />
        </Column>
      }
      data={leftOut}
      keyExtractor={({ row }) => String(row)}
      renderItem={({ item, index }) => (
        <LeftOutRow
          problem={item}
          isFirst={index === 0}
          isLast={index === leftOut.length - 1}
          unlisted={preview.rows.leftOut - leftOut.length}
        />
      )}
      footer={
        importing.isPending ? (
          <RunningImport />
        ) : (
          <>
            {hasNewRows && unanswered && (
              <Text centered tone="muted">
                {t('First say whether {name} lives here.', {
                  name: unanswered.name,
                })}
              </Text>
            )}
            <Button
              label={actionFor(preview)}
              loading={isFetching}
              disabled={
                hasNewRows
                  ? unanswered !== undefined
                  : preview.categorisedRows === 0
              }
              onPress={add}
            />
          </>
        )
      }
    />
  );
}

export function ImportPreviewScreen(): ReactNode {
  const file = useStore(chosenFile);
  useEffect(() => () => chosenFile.set(null), []);
  return file ? (
    <FileCheck key={file.id} file={file} />
  ) : (
    <Screen>
      <ChooseFile
        hint={t('Pick a Splitwise export to check.')}
        label={t('Choose file')}
      />
    </Screen>
  );
}
