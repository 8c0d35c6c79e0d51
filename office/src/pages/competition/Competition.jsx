import { useNavigate, useParams } from 'react-router';
import { Action, Delete } from '../../parts/Form.jsx';
import { inWords } from '../../parts/options.js';
import { Part } from '../../parts/Part.jsx';
import { Calendar } from './Calendar.jsx';
import { CompetitionFields, competitionBody } from './CompetitionFields.jsx';
import { Rulings } from './rulings/Rulings.jsx';
import { HeldUp } from './stages/HeldUp.jsx';
import { Stages } from './stages/Stages.jsx';
import { Teams } from './Teams.jsx';
import { WithCompetition } from './WithCompetition.jsx';

function Details({ competition, teams, stages }) {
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
      {competition.championName && (
        <p>
          <strong>Champion: {competition.championName}</strong>
        </p>
      )}
      <HeldUp competitionId={id} />
      <Teams competition={competition} teams={teams} stages={stages} />
      <Stages competition={competition} teams={teams} stages={stages} />
      <Rulings competitionId={id} />
      <Calendar competition={competition} teams={teams} stages={stages} />
    </Part>
  );
}

export function Competition() {
  return <WithCompetition id={useParams().id}>{loaded => <Details {...loaded} />}</WithCompetition>;
}
