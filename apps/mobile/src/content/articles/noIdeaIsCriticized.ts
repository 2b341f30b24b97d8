export const NO_IDEA_IS_CRITICIZED = `
If you keep only one rule, keep this one. While ideas are being collected, **no idea is criticized**: not by a colleague, not by the boss, and not by the person who had it.

## What one remark costs

A new operator suggests warming the mold overnight. A senior colleague says, "We tried that years ago." One idea is gone, and that is the smaller loss. Five other people have just seen what happens when you speak, and each quietly drops the idea they were least sure of. You never find out what those were.

## Criticism in disguise

Few people say "that's stupid". Watch for the polite forms:

- "Yes, but who would pay for it?"
- "How exactly would that work?"
- A sigh, a laugh or a glance at a neighbor.
- Rewording someone's idea into the one you prefer.
- Praising some ideas and not others. After "Great idea!" for one person, a plain "OK" sounds like a no.

Give every idea the same answer: **say thank you and write it down** in the speaker's own words. This is also why Teian has no votes, stars or comments on ideas.

## When it happens anyway

It will, and usually with good intent. Don't scold, because that is criticism too. Point to the rule and turn the objection into a request for another idea:

> "We'll weigh them all later. What would make it cheaper? Let's add that as well."

If someone starts with "This is probably silly", tell them that those are the ones you want. If you slip yourself, say so and carry on. The group learns that the rule binds everyone.

## Judgment is postponed, not abolished

The rule doesn't claim that all ideas are equally good. Cost, safety and effort all matter, and they get their turn **after the list is finished**. Tell the group so at the start. Careful people find it much easier to hold an objection when they know it will be heard.

Mark the change clearly: "The list is closed. Now we choose." Even then, talk about which ideas to try first. Nobody needs to hear which were worst.
`;
