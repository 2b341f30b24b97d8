export const INVOLVING_EVERYONE = `
In an open discussion, two or three people do most of the talking. The others have ideas too. The format just gives them no room.

## The cost of waiting

Groups that talk tend to produce fewer ideas than the same number of people working alone. In four experiments published in 1987, Michael Diehl and Wolfgang Stroebe traced most of that gap to one cause: **waiting for a turn to speak**. While you wait, you hold on to one idea and stop having new ones. They called it production blocking.

So let people think alone first, and bring them together to share, combine and decide.

## Start in silence

Read out the problem, set the timer for five minutes and have **everyone write on their own**. Nobody waits, and the first loud opinion can't set the course.

In Teian you can also show a QR code from the editor. People type on their own phones, all at once, and each idea appears in its author's color.

## Then go around

In a round robin, each person gives one idea per turn, and **anyone may pass**. Someone who passes is asked again next time around. Quiet people get an equal chance, but everyone has to wait, so keep the turns short and let people go on writing. The most senior person speaks last.

## Or don't talk at all

Bernd Rohrbach's 6-3-5 brainwriting suits a shy or mixed-rank group. **Six people each write three ideas in five minutes**, then pass the sheet on and build on what they receive. Six rounds give up to 108 ideas in about half an hour.

## Invite the people you forgot

For a problem at the loading dock, ask the forklift drivers, and also the cleaner, the clerk who books the trucks and the temp who started on Monday. Newcomers still see what everyone else has learned to step around. If the night shift can't come, leave the question with them and add their ideas under their names.

## Read the colors

The colored bar on a report shows whose ideas you have collected. It is a check on your facilitation, never a score. If a color is missing, ask that person afterward, one to one.
`;
