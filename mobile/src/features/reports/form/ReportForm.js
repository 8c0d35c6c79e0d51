import { t } from '@pelota/rules/language';
import { signingErrors } from '@pelota/rules/report/checks';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Footer, Page } from '../../../components/Screen';
import { Fault, Note } from '../../../components/Text';
import { layout } from '../../../theme';
import { ReportNotices } from '../components/ReportNotices';
import { UndoKey } from '../components/UndoKey';
import { errorsOf, hasKeys, tryAgain } from '../drafts/draft';
import { SCORE } from '../drafts/places';
import { Balls } from './Balls';
import { Ending } from './Ending';
import { FinalScore } from './FinalScore';
import { Incidents } from './Incidents';
import { Sets } from './Sets';
import { Starters } from './Starters';
import { Substitutions } from './Substitutions';
import { Timeouts } from './Timeouts';
import { Times } from './Times';
import { WatchedScore } from './WatchedScore';

const SECTIONS = [
  [Sets, 'sets'],
  [Starters, 'starters'],
  [Substitutions, 'substitutions'],
  [Timeouts, 'timeouts'],
  [Balls, 'ballsUsed', 'ballsBroken'],
  [Incidents, 'incidents'],
  [Ending, 'ending', 'winner'],
  [Times, 'startedAt', 'endedAt'],
];

const BRIEF = [
  [FinalScore, 'sets'],
  [Starters, 'starters'],
  [Ending, 'ending', 'winner'],
];

const watching = sections => [
  [WatchedScore, ...SCORE],
  ...sections.filter(([, field]) => !SCORE.includes(field)),
];

/** The whole report, or in `brief` what a result needs. It scrolls to `field`, and with `checking` also shows what signing still needs. */
export function ReportForm({ report, brief, field, checking, onReached, onSign }) {
  const { bundle, draft, draftSync, edit } = report;
  const page = useRef(null);
  const [tops, setTops] = useState({});
  const [saved, setSaved] = useState(null);
  const errors = {
    ...errorsOf(report),
    ...(checking && signingErrors(draft.content, bundle.format, bundle.match)),
  };

  const shown = brief ? BRIEF : SECTIONS;
  const sections = hasKeys(draft) ? shown : watching(shown);
  const sectionOf = path => sections.findIndex(fields => fields.includes(path?.split('.')[0]));
  const wanted = tops[sectionOf(field)];
  useEffect(() => {
    if (wanted === undefined) return;
    page.current.scrollTo({ y: wanted, animated: false });
    onReached();
  }, [wanted, onReached]);

  const [firstFault] = Object.keys(errors);
  function save() {
    setSaved(draft.content);
    if (firstFault) page.current.scrollTo({ y: tops[sectionOf(firstFault)] ?? 0 });
    edit(tryAgain);
    draftSync.sendNow(bundle.match.id);
  }

  return (
    <>
      <Page ref={page}>
        <ReportNotices {...report} />
        {sections.map(([FormSection], index) => (
          <View
            key={index}
            onLayout={({ nativeEvent }) =>
              nativeEvent.layout.height &&
              setTops(known => ({ ...known, [index]: nativeEvent.layout.y }))
            }
          >
            <FormSection report={report} errors={errors} />
          </View>
        ))}
      </Page>
      <Footer>
        {saved === draft.content &&
          (firstFault ? (
            <Fault>{t('Nothing is lost, but a marked field needs correcting.')}</Fault>
          ) : (
            <Note role="status" centred>
              {t('Draft saved.')}
            </Note>
          ))}
        {draft.steps.length > 0 && <UndoKey {...report} />}
        <View style={layout.wrap}>
          <Button small kind="quiet" title={t('Save draft')} style={layout.grow} onPress={save} />
          <Button
            small
            title={t('Sign|verb')}
            icon="draw-pen"
            style={layout.grow}
            onPress={onSign}
          />
        </View>
      </Footer>
    </>
  );
}
