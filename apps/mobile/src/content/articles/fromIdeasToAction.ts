export const FROM_IDEAS_TO_ACTION = `
A team judges a brainstorm by what has changed two weeks later. Before anyone leaves the room, turn each chosen idea into an action item that says **who does what by when**.

"Better labels" is a wish. "Put a photo on every bin in aisle 4", for Jo, by 14 January, is an action item. Start with a verb, and use the description to say what finished looks like. Ask the person before you assign it.

In Teian, add it from the report or straight from an idea. Each assignee gets an email, and needs no account to answer.

## The four columns

You are the assignor, and only you move the cards.

**To Do.** Every item starts here and stays until the assignee **acknowledges** it, by email, by text or with the link in their email. A message that was sent is not always a message that was read. When you hear back, tap Mark acknowledged and move the card on.

**In Progress.** The assignee does the work and tells you when it is finished. "Work finished" notifies you. It never moves the card. You move it to In Review.

**In Review.** Go and look at the result. If it is complete, move it to Done. If it isn't, **send it back with a comment** that says what is missing. The card returns to In Progress and the assignees get your comment by email.

**Done.** The work is complete to your satisfaction. Done is final, and no card skips a column to get there.

## Sending back kindly

Describe the gap, not the person. "Bins 14 and 15 still need photos, the rest look good" can be fixed this afternoon. "Not finished" only starts a guessing game.

## Ten minutes a week

Go through the board with the team, from right to left:

- Thank people for what is done, and name whose idea it was.
- Clear In Review. Those cards are waiting for you.
- For anything late, ask "What is in the way?"
- Follow up on whatever hasn't been acknowledged.

Finish a few items before you start more. When the last one is done, measure the problem again and show the team the difference.
`;
