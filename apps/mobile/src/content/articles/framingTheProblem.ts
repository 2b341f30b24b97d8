export const FRAMING_THE_PROBLEM = `
Ask "How can we improve quality?" and you will hear "be more careful". Ask "How could we stop labels going on crooked at station 4?" and you will hear about the worn guide rail. A group needs **one clear, narrow problem**.

## A fact, then a question

Write two sentences. The first says what happens, where and how often. The second asks an open question.

> A changeover on line 3 takes 48 minutes. How could we get it under 30?

Check your wording against four tests:

- **Is it one problem?** "Late and damaged deliveries" is two brainstorms.
- **Is it free of solutions?** "How do we get a second printer?" has already chosen the answer. "How could we shorten the wait for labels?" has not.
- **Is it free of blame?** "Why does the night shift leave a mess?" starts an argument. "How could every shift start with a clear bench?" starts a list.
- **Can this group act on it?** Choose something that the people in the room can change.

## Go and look first

Spend ten minutes where the problem happens. Count something, take a photo, bring the broken part to the meeting. A group that shares the same facts doesn't spend its time debating whether there is a problem.

## Ask why until you reach the system

Taiichi Ohno of Toyota taught people to keep asking why. An office might find this:

1. Invoices go out late. *Why?* They wait for a signature.
2. *Why?* The approver sees them only on Fridays.
3. *Why?* They arrive in the weekly paper folder.
4. *Why?* The form can't be signed on screen.

The method is called the five whys, but five is not a fixed count. Stop when you reach **a cause in the way the work is set up**, one that you can change. If an answer is a person's name, ask once more: what made that mistake easy?

## Share it the day before

Put your two sentences in the report's problem field, where they stay in view above the ideas. Then tell the team a day ahead. People notice things at work once they have a question in mind.
`;
