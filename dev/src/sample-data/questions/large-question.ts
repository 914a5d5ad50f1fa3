import type { SampleQuestion } from './sample-question.js';

/** Has enough answers for a second page and for several rounds of Quick vote. */
export const LARGE_QUESTION: SampleQuestion = {
  title: 'What is the one thing slowing your team down?',
  details: 'We will act on the top three this quarter.',
  asker: 'Elena Vasquez',
  anonymous: true,
  postedAtHour: -52,
  closesAtHour: 290,
  visitedAtHour: -6,
  answers: [
    {
      text: 'Too many status meetings. Keep Wednesdays free of them.',
      votes: [30, 3],
      author: 'Jonas Lind',
      comments: [
        'We tried this in one team last spring. It was our best day of the week.',
        'Customer calls would need an exception.',
        'Only if the meetings disappear and do not just move to Thursday.',
      ],
    },
    {
      text: 'Priorities change mid-sprint, and we hear about it from a customer.',
      votes: [17, 2],
      comments: ['A short weekly note on what changed and why would be enough.'],
    },
    { text: 'The wiki has three versions of everything.', votes: [11, 0] },
    {
      text: 'Purchase approvals take nine days. Let team leads sign off anything under €500.',
      votes: [37, 1],
      comments: [
        'I waited two weeks for a €40 headset.',
        'Finance could review the purchases afterwards, once a month.',
        'Does that include subscriptions? Those add up quietly.',
        'One-off purchases only would be a good start.',
        'Most requests are under €200, so this would clear nearly the whole queue.',
      ],
    },
    {
      text: 'Nobody owns the staging environment, so it is broken two days a week. Give it a rota.',
      votes: [17, 1],
      comments: ['It cost us a customer demo last month.'],
    },
    { text: 'Code reviews sit for days before anyone looks.', votes: [12, 2] },
    {
      text: 'Sales promises dates before anyone has estimated the work.',
      votes: [15, 6],
      comments: [
        'We would stop if there were a roadmap we were allowed to show.',
        'Fair. Can both teams sit down on this together?',
      ],
    },
    { text: 'We have no quiet room for customer calls.', votes: [9, 1] },
    {
      text: 'New starters wait a week for system access.',
      votes: [22, 0],
      author: 'Maya Okafor',
      comments: ['A checklist that starts when the contract is signed would fix most of it.'],
    },
    {
      text: 'Decisions are made in private chats. Write them down where everyone can find them.',
      votes: [16, 1],
      author: 'Priya Nair',
    },
    {
      text: 'The test suite takes 40 minutes and fails at random, so people rerun it instead of reading it.',
      votes: [12, 0],
    },
    { text: 'Too many projects at once. Finish two first.', votes: [14, 1] },
    {
      text: 'Support cannot see what the driver saw. A read-only view of the route would save a call on every ticket.',
      votes: [13, 0],
      comments: ['This is a smaller job than it sounds. Most of it exists already.'],
    },
    { text: 'Expense reports still need paper receipts.', votes: [8, 0] },
    {
      text: 'We should all be in the office five days a week.',
      votes: [3, 14],
      comments: ['Half of my team lives in another country.'],
    },
    {
      text: 'Every contract goes to outside counsel, even our own template with nothing changed.',
      votes: [7, 0],
    },
    {
      text: 'Design joins after the scope is fixed, when the cheap changes are no longer possible.',
      votes: [9, 2],
    },
    { text: 'Chat pings all day. Agree that an hour is a fine time to reply in.', votes: [10, 3] },
    {
      text: 'Only one person understands billing.',
      votes: [11, 1],
      comments: ['And that person would like a holiday.'],
    },
    { text: 'We rebuild the same customer report by hand every Monday.', votes: [6, 0] },
    { text: 'Meetings end without an owner or a date.', votes: [8, 1] },
    {
      text: 'Release notes arrive after customers have already asked us about the change.',
      votes: [8, 0],
    },
    { text: 'Our laptops are five years old.', votes: [5, 3] },
    {
      text: 'Hiring takes six interviews. Good candidates accept another offer after the third.',
      votes: [7, 1],
    },
    {
      text: 'Each team defines an active customer differently, so every review starts with an argument about numbers.',
      votes: [6, 0],
    },
    {
      text: 'The on-call phone rings for alerts that need no action. Delete those alerts.',
      votes: [6, 0],
    },
    { text: 'I never know who to ask. Publish who owns what.', votes: [5, 0] },
    { text: 'Demo data is out of date, so each of us keeps a private copy.', votes: [3, 1] },
    { text: 'Quarterly planning takes a month of the quarter.', votes: [5, 1] },
    {
      text: 'We never remove a feature, and each one has to be tested, translated and explained.',
      votes: [4, 0],
    },
    { text: 'Handovers between the early and late shift happen by word of mouth.', votes: [3, 0] },
    { text: 'The guest Wi-Fi drops during every workshop.', votes: [1, 1] },
    {
      text: 'Customer feedback lands in five different tools, and nobody reads all five.',
      votes: [2, 0],
    },
    { text: 'Record the all-hands for other time zones.', votes: [0, 0] },
  ],
};
