export const today = {
  title: 'Today',
  go: 'Go to Today',
  noPlan: 'No plan yet — browse programs or ask your coach.',
  nextUp: "Recover well. Here's what comes next.",
  toDo: 'Still to do',
  catchUp: 'A missed workout still counts if you do it late.',
};
