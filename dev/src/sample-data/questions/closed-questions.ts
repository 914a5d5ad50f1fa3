import type { SampleQuestion } from './sample-question.js';

export const CLOSED_QUESTIONS: SampleQuestion[] = [
  {
    title: 'Which customer problem should we solve first this year?',
    details: 'Name the problem, not the feature.',
    asker: 'Nadia Haddad',
    anonymous: false,
    postedAtHour: -340,
    closedAtHour: -27,
    visitedAtHour: -26,
    answers: [
      {
        text: 'Dispatchers cannot change a route once the van has left.',
        votes: [33, 1],
        author: 'Maya Okafor',
        comments: [
          'It is the top reason in our lost deals too.',
          'Drivers work around it by phone, so our arrival times go wrong.',
        ],
      },
      {
        text: 'The driver app loses proof of delivery when there is no signal.',
        votes: [25, 0],
        author: 'Kenji Watanabe',
        comments: ['Underground car parks, every single day.'],
      },
      {
        text: 'Setting up a new depot takes three weeks and two of our people.',
        votes: [20, 2],
        author: 'Camille Laurent',
      },
      {
        text: 'Recipients get a four-hour window when we know the time to ten minutes.',
        votes: [15, 1],
        author: 'Priya Nair',
      },
      {
        text: 'Electric vans are planned as if they never need charging.',
        votes: [12, 3],
        author: 'Jonas Lind',
      },
      {
        text: 'Invoices do not show which depot a cost belongs to.',
        votes: [6, 1],
        author: 'Aisha Bello',
      },
      { text: 'The reports look dated.', votes: [2, 5], author: 'Diego Alvarez' },
    ],
  },
  {
    title: 'How is the on-call rota working for you?',
    details: 'Be frank. We will change it if it is not working.',
    asker: 'Jonas Lind',
    anonymous: true,
    groupNames: ['Engineering', 'Support'],
    postedAtHour: -600,
    closedAtHour: -430,

    answers: [
      { text: 'A full week is too long. Split it into weekdays and the weekend.', votes: [16, 2] },
      {
        text: 'After a night call, the next morning should be off without having to ask.',
        votes: [17, 0],
        comments: ['I did not know that we could ask.'],
      },
      { text: 'Half of the alerts have no runbook.', votes: [10, 0] },
      { text: 'Let new people shadow a shift first.', votes: [8, 0] },
      { text: 'It works well enough as it is.', votes: [2, 6] },
    ],
  },
  {
    title: 'Where should we hold the summer team day?',
    asker: 'Maya Okafor',
    anonymous: false,
    postedAtHour: -900,
    closedAtHour: -730,
    visitedAtHour: -720,
    answers: [
      {
        text: 'The lake. It is 40 minutes by train, and has something for people who do not swim.',
        votes: [27, 2],
        author: 'Hannah Becker',
      },
      { text: 'A cooking class, in mixed teams.', votes: [16, 3], author: 'Pablo Ortega' },
      {
        text: 'Volunteer at the food bank, and plan their delivery routes while we are there.',
        votes: [22, 1],
        author: 'Grace Mwangi',
        comments: ['We could do this as well, on another day.'],
      },
      { text: 'Go-karting.', votes: [7, 9], author: 'Marcus Reid' },
    ],
  },
];
