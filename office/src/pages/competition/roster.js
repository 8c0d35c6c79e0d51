export const inRole = (team, role) => team.members.filter(member => member.role === role);

export const namesIn = role => team =>
  inRole(team, role)
    .map(member => member.fullName)
    .join(', ');
