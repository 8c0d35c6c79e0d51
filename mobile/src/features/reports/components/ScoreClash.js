import { t } from '@pelota/rules/language';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Callout } from '../../../components/RowCard';
import { Page } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Note, Text } from '../../../components/Text';
import { keepMine, takeTheirs } from '../drafts/draft';
import { wordsOf } from './ReportWords';

const Version = ({ title, words, action, onPress }) => (
  <Card>
    <Note>{title}</Note>
    {words.map(line => (
      <Text key={line} kind="heading">
        {line}
      </Text>
    ))}
    <Button small title={action} onPress={onPress} />
  </Card>
);

/** Says that the server holds another score than this phone, and opens both to choose from. */
export function ScoreClash({ entry, draft: { content, report }, edit }) {
  const [open, setOpen] = useState(false);
  function wordsFor(version) {
    const { Score, Ending } = wordsOf(version, entry);
    return [content, report].every(each => each.ending === 'played')
      ? Score
      : [...Score, ...Ending];
  }
  const choose = choice => () => {
    setOpen(false);
    edit(choice);
  };
  const name = !report.hasKeys && report.keeperName;
  return (
    <>
      <Callout
        tone="bad"
        icon="compare"
        title={t('There are two scores')}
        detail={t('Yours is not sent until you choose.')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('Which score is right?')} onClose={() => setOpen(false)}>
          <Page>
            <Version
              title={t('On this phone')}
              words={wordsFor(content)}
              action={t("Keep this phone's|score")}
              onPress={choose(keepMine)}
            />
            <Version
              title={name || t('At the federation')}
              words={wordsFor(report)}
              action={t('Keep theirs|score')}
              onPress={choose(takeTheirs)}
            />
            <Note>
              {t('Incidents, substitutions, timeouts and balls are kept, whichever you choose.')}
            </Note>
          </Page>
        </Sheet>
      )}
    </>
  );
}
