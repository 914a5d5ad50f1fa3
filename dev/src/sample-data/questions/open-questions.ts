import type { SampleQuestion } from './sample-question.js';

export const OPEN_QUESTIONS: SampleQuestion[] = [
  {
    title: 'How could we halve first-reply time before the spring launch?',
    details:
      'We are at six hours today, and expect a third more tickets in April. Small ideas are welcome too.',
    asker: 'Liam Byrne',
    anonymous: false,
    groupNames: ['Support'],
    postedAtHour: -58,
    closesAtHour: 20,
    answers: [
      {
        text: 'A third of our tickets are password resets for drivers. Let dispatchers reset them.',
        votes: [6, 0],
        author: 'Sofia Rossi',
        comments: ['I counted last week: 112 of 340.'],
      },
      {
        text: 'Start one shift at six. Depots load their vans long before we are at our desks.',
        votes: [5, 1],
        author: 'Maya Okafor',
        comments: [
          'I would take that shift twice a week.',
          'Same here, if it is planned a month ahead.',
        ],
      },
      {
        text: 'Have one person sort the queue each morning, so the rest of us can just reply.',
        votes: [4, 0],
        author: 'Kofi Mensah',
      },
      {
        text: 'Ask for the route number in the contact form. It is always our first question.',
        votes: [3, 0],
        author: 'Mei Tan',
      },
      { text: 'Rewrite the ten most used saved replies.', votes: [1, 1], author: 'Yusuf Demir' },
    ],
  },
  {
    title: 'Which tool should we stop paying for?',
    details: 'Renewals are due next month. Say what you would use instead.',
    asker: 'Jonas Lind',
    anonymous: false,
    groupNames: ['Design', 'Engineering', 'Team leads'],
    postedAtHour: -76,
    closesAtHour: 500,
    visitedAtHour: -1,
    answers: [
      {
        text: 'The second video-call tool. We kept it for one customer, who has since left.',
        votes: [15, 0],
        author: 'Wei Zhang',
      },
      {
        text: 'We have two whiteboard tools. Keep the one that comes with our design licence.',
        votes: [11, 2],
        author: 'Priya Nair',
        comments: [
          'Can we export the old boards first?',
          'Yes, I tried it with the three largest.',
        ],
      },
      {
        text: 'The survey tool. We sent two surveys last year.',
        votes: [9, 0],
        author: 'Maya Okafor',
      },
      {
        text: 'The time tracker. Nobody reads its reports.',
        votes: [7, 4],
        author: 'Luca Moretti',
        comments: ['Finance needs them for the research grant.'],
      },
      {
        text: 'Keep them all, but remove the seats of people who have not signed in for 90 days.',
        votes: [6, 1],
        author: 'Ruth Goldberg',
      },
      {
        text: 'The hosted log search. We could run our own.',
        votes: [2, 5],
        author: 'Olga Petrova',
      },
    ],
  },
  {
    title: 'What should leadership hear this quarter?',
    details:
      'Say what is hard to say in a meeting. The top answers get a reply at the next all-hands.',
    asker: 'Ruth Goldberg',
    anonymous: true,
    postedAtHour: -120,
    visitedAtHour: -2,
    answers: [
      {
        text: 'Tell us why a project was cancelled. Silence makes people assume the worst.',
        votes: [26, 0],
        comments: ['Even two sentences would help.'],
      },
      {
        text: 'Publish salary bands. People compare anyway, with worse information.',
        votes: [29, 4],
        comments: ['And say what it takes to move up one.'],
      },
      {
        text: 'The last two launches only worked because people gave up their weekends.',
        votes: [21, 1],
        author: 'Priya Nair',
      },
      {
        text: 'The open numbers at the all-hands are appreciated. Please keep them, also in a bad month.',
        votes: [18, 0],
      },
      { text: 'There is no way to grow here without becoming a manager.', votes: [14, 2] },
      {
        text: 'Spend a day in the support queue. It changes how you see the roadmap.',
        votes: [12, 1],
      },
      { text: 'Remote colleagues hear about decisions last.', votes: [6, 1] },
    ],
  },
  {
    title: 'What do you wish you had known in your first week?',
    details: 'Four people join next month, and I am rewriting the welcome guide.',
    asker: 'Maya Okafor',
    anonymous: false,
    postedAtHour: -98,
    closesAtHour: 170,
    visitedAtHour: -20,
    answers: [
      {
        text: 'Ride along with a driver for a morning. The whole product made sense after that.',
        votes: [24, 0],
        author: 'Priya Nair',
        comments: ['The depot across the river is always happy to host.'],
      },
      {
        text: 'A glossary. It took me a month to learn that a stop, a drop and a job are three different things.',
        votes: [19, 0],
        author: 'Arjun Mehta',
      },
      {
        text: 'That it is fine to ask in the public channel. Someone else always has the same question.',
        votes: [12, 0],
        author: 'Jonas Lind',
      },
      { text: 'Give everyone a buddy from another team.', votes: [9, 1], author: 'Freya Nielsen' },
      {
        text: 'How to book leave, and that people really do take it.',
        votes: [4, 0],
        author: 'Noah Fischer',
      },
    ],
  },
  {
    title: 'What would make design reviews more useful?',
    asker: 'Priya Nair',
    anonymous: false,
    groupNames: ['Design', 'Product'],
    postedAtHour: -1,
    closesAtHour: 167,
    answers: [],
  },
];
