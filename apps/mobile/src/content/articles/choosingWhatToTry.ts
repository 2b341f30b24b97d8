export const CHOOSING_WHAT_TO_TRY = `
The list is closed and grouped. Now judgment gets its turn. You are not ranking people or hunting for the perfect answer. You are picking **two or three ideas to try first**.

## Ask two questions

For each promising idea, ask the group:

- How much would it help with this problem?
- How easily could we try it ourselves?

Start with the ideas that help a lot and are easy. Give a helpful but difficult idea a first small step, such as getting a quote. Everything else stays in the report for next time. Nothing is crossed out.

Prefer ideas that change the work over ideas that ask people to try harder. "Remind everyone to check the label" fades in a week. "Move the look-alike parts two aisles apart" still works on a tired Friday.

## Try it small

PDCA is a simple loop for testing an idea. It grew from Walter Shewhart's cycle and W. Edwards Deming's lectures in Japan.

1. **Plan.** Say what you will change and what you expect to happen.
2. **Do.** Try it on a small scale: one aisle, one shift, one week.
3. **Check.** Compare the result with what you expected.
4. **Act.** Make it the normal way, adjust it, or drop it.

A warehouse team wants a photo on every bin. There are 2,000 bins, so it starts with aisle 4, which has six wrong picks a week. It expects three. After two weeks the count is two a week, and the pickers add that the photos need a ruler for scale. The other aisles get the better version.

A small trial also settles arguments. When two people disagree about an idea, a week of trying it costs less than a month of discussing it.

## When a trial fails

You have learned something, cheaply. Thank the person whose idea it was, tell the team what you saw, and go back to the report for the next one.

## Say what happens to the rest

People accept that their idea wasn't picked. What stops them contributing is hearing nothing. Tell everyone what you chose, why, and when you will look at the list again.
`;
