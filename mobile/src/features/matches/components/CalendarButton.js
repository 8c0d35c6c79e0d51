import { currentLanguage, messages, t } from '@pelota/rules/language';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useRead } from '../../../api/hooks';
import { Button, IconButton } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Awaiting } from '../../../components/ReadStates';
import { Page } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Note, Text } from '../../../components/Text';
import { SERVER_URL } from '../../../services/addresses';
import {
  PREFERS_GOOGLE,
  subscribeInGoogle,
  subscribeOnDevice,
} from '../../../services/calendarApps';
import { shareLink } from '../../../services/share';
import { selectOnline } from '../../../state/deviceSlice';
import { readMyCalendar } from '../endpoints';

const NOTICES = messages({
  copied: 'Link copied',
  notShared: 'Copy this link',
  notOpened: 'No calendar opened. Add this link in yours.',
});

function Ways({ feed, title, line }) {
  const [notice, setNotice] = useState();
  const online = useSelector(selectOnline);
  const url = `${feed}?language=${currentLanguage()}`;
  const share = () => shareLink({ title, url }).then(setNotice, () => setNotice('notShared'));
  const calendars = [
    { icon: 'calendar-sync', title: t('Apple Calendar or Outlook'), open: subscribeOnDevice },
    { icon: 'google', title: t('Google Calendar'), open: subscribeInGoogle },
  ];
  if (PREFERS_GOOGLE) calendars.reverse();
  return (
    <>
      <Text tone="muted">{line}</Text>
      {!online && (
        <Note tone="caution" role="status">
          {t('You are offline. Your calendar needs a connection to subscribe.')}
        </Note>
      )}
      {calendars.map(({ open, ...button }, index) => (
        <Button
          key={button.icon}
          kind={index ? 'quiet' : 'main'}
          onPress={() => open(url).catch(() => setNotice('notOpened'))}
          {...button}
        />
      ))}
      <Button
        kind="quiet"
        icon="link-variant"
        title={t('Copy or share the link')}
        onPress={share}
      />
      <Note>
        {t(
          'A calendar can take a day to show a change. If Google Calendar does not add it on a phone, add the link on a computer.',
        )}
      </Note>
      {NOTICES[notice] && <Dialog title={NOTICES[notice]} line={url} onClose={() => setNotice()} />}
    </>
  );
}

function OwnWays() {
  const read = useRead(readMyCalendar);
  return read.data ? (
    <Ways
      feed={read.data.url}
      title={t('My Matches')}
      line={t(
        'Your matches and appointments, kept up to date. Anyone with this link can see when and where they are.',
      )}
    />
  ) : (
    <Awaiting read={read} />
  );
}

/** Subscribes a calendar to a `team`'s matches or, without one, to the user's own. */
export function CalendarButton({ team }) {
  const [open, setOpen] = useState(false);
  const title = t('Add to your calendar');
  return (
    <>
      <IconButton icon="calendar-plus" label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Page>
            {team ? (
              <Ways
                feed={`${SERVER_URL}/teams/${team.id}/calendar.ics`}
                title={team.name}
                line={t('The matches of {{name}}, kept up to date.', { name: team.name })}
              />
            ) : (
              <OwnWays />
            )}
          </Page>
        </Sheet>
      )}
    </>
  );
}
