import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseCalendarDate } from '@/domain/dates';

export interface Tip {
  id: string;
  text: string;
}

export interface TipGroup {
  title: string;
  tips: Tip[];
}

export const TIP_GROUPS: TipGroup[] = [
  {
    title: 'Before the brainstorm',
    tips: [
      {
        id: 'go-and-look',
        text: 'Stand where the problem happens for ten minutes before you write a word about it.',
      },
      {
        id: 'add-a-number',
        text: 'Put a number in the problem. “One order in 40” gets sharper ideas than “too many”.',
      },
      {
        id: 'hidden-solution',
        text: 'If your question names a solution, you have already chosen. Ask about the trouble it would cure.',
      },
      {
        id: 'day-ahead',
        text: 'Share the question a day ahead. People will arrive having watched for it all shift.',
      },
      {
        id: 'invite-newcomer',
        text: 'Invite the newest person. They still trip over what everyone else steps around.',
      },
      {
        id: 'bring-the-part',
        text: 'Bring the scrapped part or the returned form. People think better with the thing in their hands.',
      },
    ],
  },
  {
    title: 'While ideas are coming',
    tips: [
      {
        id: 'silent-start',
        text: 'Start with five quiet minutes of writing. The loudest voice then can’t set the course.',
      },
      {
        id: 'senior-last',
        text: 'Let the most senior person speak last. If that is you, hold the pen and wait.',
      },
      {
        id: 'own-words',
        text: 'Record each idea in its author’s words. Tidy it up and it stops being theirs.',
      },
      {
        id: 'same-thanks',
        text: 'Give every idea the same thank-you. Praise for one sounds like a verdict on the rest.',
      },
      {
        id: 'count-to-ten',
        text: 'When the room goes quiet, count slowly to ten. The obvious ideas are gone and the others are on their way.',
      },
      {
        id: 'reverse',
        text: 'Stuck? Ask how to make the problem worse, then turn each answer around.',
      },
      {
        id: 'objection',
        text: 'When you hear “yes, but”, ask what would get around it. Write that down as one more idea.',
      },
      {
        id: 'allow-passing',
        text: 'Let anyone pass, and ask them again next round. A pass is often an idea still forming.',
      },
      {
        id: 'no-budget',
        text: 'Ask what the team would do with no money and one afternoon. Those ideas can start tomorrow.',
      },
    ],
  },
  {
    title: 'Choosing what to try',
    tips: [
      {
        id: 'close-the-list',
        text: 'Say “the list is closed” out loud before anyone weighs an idea. Take a short break if you can.',
      },
      {
        id: 'name-last',
        text: 'Group the ideas first and name the groups last, or you will only find what you expected.',
      },
      {
        id: 'ask-why-again',
        text: 'If the answer to “why?” is someone’s name, ask again. What made the mistake easy?',
      },
      {
        id: 'change-the-work',
        text: 'Choose the idea that makes the mistake hard to make over the one that asks for more care.',
      },
      {
        id: 'small-trial',
        text: 'Try it on one shelf, one shift or one form. A week’s trial ends a month’s argument.',
      },
    ],
  },
  {
    title: 'Following through',
    tips: [
      {
        id: 'name-and-date',
        text: 'Nobody leaves until each chosen idea has a name and a date beside it.',
      },
      {
        id: 'same-day-report',
        text: 'Pin the report up by the end of the day, where the people in it will walk past.',
      },
      {
        id: 'review-in-person',
        text: 'Review finished work where it was done, with the person who did it.',
      },
      {
        id: 'specific-send-back',
        text: 'When you send work back, name exactly what is missing and what is already right.',
      },
      {
        id: 'ask-about-obstacles',
        text: 'For a late card, ask “What is in the way?” Then make removing it your own job.',
      },
      {
        id: 'credit-the-author',
        text: 'When a card reaches Done, tell the team whose idea it was. That is where the next idea comes from.',
      },
    ],
  },
];

export const TIPS = TIP_GROUPS.flatMap((group) => group.tips);

/** Advances by one tip each day. `calendarDate` is YYYY-MM-DD. */
export function getFeaturedTip(calendarDate: string): Tip | undefined {
  const dayIndex = differenceInCalendarDays(parseCalendarDate(calendarDate), new Date(2000, 0, 1));
  return TIPS[dayIndex % TIPS.length];
}
