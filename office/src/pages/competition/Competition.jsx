import { pointDifference, setDifference } from '@pelota/rules/tiebreaks';
import { useNavigate, useParams } from 'react-router';
import { useList, useRead } from '../../api.js';
import { Action, Delete } from '../../parts/Form.jsx';
import { Loaded } from '../../parts/Loaded.jsx';
import { inWords } from '../../parts/options.js';
import { Part } from '../../parts/Part.jsx';
import { Table } from '../../parts/Table.jsx';
import { Calendar } from './Calendar.jsx';
import { CompetitionFields, competitionBody } from './CompetitionFields.jsx';
import { Teams } from './Teams.jsx';

const STANDINGS = {
  Place: 'place',
  Name: 'name',
  Played: 'played',
  Won: 'won',
  Lost: 'lost',
  'Set difference': setDifference,
  'Points difference': pointDifference,
  Points: 'points',
};

function Details({ competition }) {
  const { id, name, kind, season, category, format } = competition;
  const navigate = useNavigate();
  const actions = (
    <>
      <Action
        name="Edit"
        title={name}
        button="Save"
        route={`PATCH /staff/competitions/${id}`}
        initial={competition}
        toBody={competitionBody}
      >
        <CompetitionFields />
      </Action>
      {!competition.reportedCount && (
        <Delete
          what={name}
          path={`/staff/competitions/${id}`}
          onDone={() => navigate('/competitions')}
        >
          Its teams and matches go with it.
        </Delete>
      )}
    </>
  );
  return (
    <Part page title={name} actions={actions}>
      <p className="quiet">
        {inWords(kind)} · {format.discipline} · {category} · {season} ·{' '}
        <a href={`/app/competitions/${id}`} target="_blank" rel="noreferrer">
          See it in the app
        </a>
      </p>
      <Loaded read={useList(`/competitions/${id}/teams`)}>
        {teams => (
          <>
            <Teams competition={competition} teams={teams} />
            <Calendar competition={competition} teams={teams} />
          </>
        )}
      </Loaded>
      <Part title="Standings">
        <Table
          url={`/competitions/${id}/standings`}
          columns={STANDINGS}
          empty="The table begins with the first entrant."
        />
      </Part>
    </Part>
  );
}

export function Competition() {
  return (
    <Loaded read={useRead(`/competitions/${encodeURIComponent(useParams().id)}`)}>
      {competition => <Details competition={competition} />}
    </Loaded>
  );
}
