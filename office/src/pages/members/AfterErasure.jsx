import { headed, messages, t } from '@pelota/rules/language';
import { Link } from 'react-router';
import { useList } from '../../api.js';
import { Input } from '../../components/fields.jsx';
import { Action } from '../../components/Form.jsx';
import { Table } from '../../components/Table.jsx';
import { Withdraw } from '../competition/rulings/TeamRulings.jsx';

const competitionLink = row =>
  row.competitionId && (
    <Link
      to={`/competitions/${row.competitionId}?tab=${row.kind === 'ruling' ? 'rulings' : 'teams'}`}
    >
      {row.competitionName}
    </Link>
  );

const UNTIL_REWORDED = messages({
  team: "A team's name. The team shows under its club's name meanwhile.",
  ruling: "A ruling's reason. The public does not see it meanwhile.",
  news: 'A news item. It is still public.',
});

/** For each kind: where it is saved, and the field that holds its `text`. */
const SAVED_AS = { team: ['teams', 'name'], ruling: ['rulings', 'reason'], news: ['news', 'body'] };

function rewordAction({ id, kind, text, title, revokeReason, was }) {
  const [collection, field] = SAVED_AS[kind];
  return (
    <Action
      name={t('Reword')}
      button={t('Save')}
      route={`PATCH /staff/${collection}/${id}`}
      initial={{ [field]: text, title, revokeReason: revokeReason ?? undefined, was }}
    >
      <p className="quiet">
        {t('Take the name out. If it means someone or something else, save it as it is.')}
      </p>
      {title && <Input name="title" label={t('Title')} />}
      {kind === 'team' ? (
        <Input name={field} label={t('Name')} />
      ) : (
        <Input
          name={field}
          as="textarea"
          rows={kind === 'news' ? 8 : 3}
          label={kind === 'news' ? t('Text') : t('Reason')}
        />
      )}
      {revokeReason && (
        <Input name="revokeReason" as="textarea" rows={3} label={t('Why it was revoked')} />
      )}
    </Action>
  );
}

const TO_REWORD = headed({
  Text: ({ text, revokeReason, passages }) =>
    passages ? `… ${passages.join(' … ')} …` : [text, revokeReason].filter(Boolean).join(' · '),
  What: row => UNTIL_REWORDED[row.kind],
  Competition: competitionLink,
});

export const ToReword = props => (
  <Table url="/staff/to-reword" columns={TO_REWORD} actions={rewordAction} {...props} />
);

function Withdrawal({ team }) {
  const stages = useList(`/competitions/${team.competitionId}/stages`).data;
  return stages?.length > 0 && <Withdraw team={team} stages={stages} />;
}

const LEFT_SHORT = headed({
  Name: 'name',
  Club: 'clubName',
  Competition: competitionLink,
  Because: team =>
    team.playerId
      ? t('This entrant was erased, and still has matches to play.')
      : t('A player was erased. Add another to the team, or withdraw it.'),
});
const withdrawAction = team => <Withdrawal team={team} />;

export const LeftShort = props => (
  <Table url="/staff/left-short" columns={LEFT_SHORT} actions={withdrawAction} {...props} />
);
