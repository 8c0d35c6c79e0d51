import { t } from '@pelota/rules/language';
import { contentOf } from '@pelota/rules/report/content';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Callout } from '../../../components/RowCard';
import { Page } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Note, Text } from '../../../components/Text';
import { ReportWords, wordsOf } from './ReportWords';

function Versions({ entry, note, versions, onClose }) {
  const words = versions.map(({ content }) => wordsOf(contentOf(content), entry));
  const differs = ([heading]) => String(words[0][heading]) !== String(words[1][heading]);
  return (
    <Sheet title={t('The two versions')} onClose={onClose}>
      <Page>
        <Note>{note}</Note>
        {versions.map(({ title, action }, index) => (
          <Card key={index}>
            <Text kind="strong">{title}</Text>
            <ReportWords words={Object.fromEntries(Object.entries(words[index]).filter(differs))} />
            {action && (
              <Button
                small
                title={action.title}
                onPress={() => {
                  action.onPress();
                  onClose();
                }}
              />
            )}
          </Card>
        ))}
      </Page>
    </Sheet>
  );
}

/** A notice that opens what differs between two `versions`, each `{title, content, action?}`. */
export function VersionChoice({ title, detail, ...comparison }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Callout
        tone="bad"
        icon="compare"
        title={title}
        detail={detail}
        onPress={() => setOpen(true)}
      />
      {open && <Versions {...comparison} onClose={() => setOpen(false)} />}
    </>
  );
}
