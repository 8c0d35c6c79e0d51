import { t } from '@pelota/rules/language';

/** A table of `words`, made by `headed`, which maps each heading to its lines. */
export const Facts = ({ words }) => (
  <table className="facts">
    <tbody>
      {Object.entries(words).map(([heading, lines]) => (
        <tr key={heading}>
          <th scope="row" className="quiet">
            {t(heading)}
          </th>
          <td className="lines">{lines.join('\n')}</td>
        </tr>
      ))}
    </tbody>
  </table>
);
