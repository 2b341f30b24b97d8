export const WHAT_BRAINSTORMING_IS = `
The person who packs the orders knows which boxes split. The person who answers the phone knows which question comes ten times a day. Most of what a workplace needs in order to improve is already known by someone in it. Usually, nobody has asked.

A brainstorm is a short meeting that asks. A group takes one problem and lists as many ideas as it can, **without judging any of them**. Choosing comes later, as a separate step.

## The four rules

Alex Osborn set them down in *Applied Imagination* in 1953.

1. **Hold back criticism.** Nobody judges an idea while ideas are being collected.
2. **Welcome wild ideas.** A bold idea is easier to trim than a timid one is to grow.
3. **Aim for quantity.** The obvious ideas come first. You have to get past them to reach the others.
4. **Combine and improve.** Anyone may build on anyone's idea.

## Why it draws ideas out

On an ordinary day, making a suggestion is a small risk. It can sound like a complaint, or turn into extra work. A brainstorm removes that risk: everyone is asked, every idea is written down, and none is argued with.

Say a warehouse ships a wrong item in one order out of 40. The manager's first thought is more training. Then the pickers are asked, and one mentions that the M6 and M8 bolts sit side by side in identical bins. Moving one bin takes ten minutes.

## Your first brainstorm, in 30 minutes

Invite four to eight people who do the work. Before they arrive, create a report in Teian and add their names.

- **3 minutes:** read out the problem and the four rules.
- **5 minutes:** everyone writes ideas alone, in silence.
- **10 minutes:** go around, one idea each per turn, and record every one.
- **5 minutes:** group the ideas that belong together.
- **7 minutes:** pick two or three to try, each with a name and a date.

Send everyone the PDF the same day. People who see their own words in the report come back with more.
`;
