const centreOf = async (control) => {
    await control.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await control.boundingBox();
    return [x + width / 2, y + height / 2];
};

/** Presses one of a phone's buttons and carries it over another, without letting go. */
export const carry = async ({ page, control }, from, to) => {
    const [start, end] = [await centreOf(control(from)), await centreOf(control(to))];
    await page.mouse.move(...start);
    await page.mouse.down();
    // Unlike a finger, a mouse belongs to the button only while it is over it.
    await page.mouse.move(start[0], start[1] - 12, { steps: 2 });
    await page.mouse.move(...end, { steps: 3 });
};

export const drag = async (phone, from, to) => {
    await carry(phone, from, to);
    await phone.see(/^(Drop|Swap|Drop to unseat)$/);
    await phone.page.mouse.up();
};
