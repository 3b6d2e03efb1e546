/** Runs in the page. Names each word that is split or cut off, and each control too small for a thumb. */
export const layoutFaults = () => {
    const THUMB = 44;
    const SLACK = 1.5;
    const faults = [];
    const screen = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const isCovered = (element) => element.closest('[aria-hidden=true]')?.offsetHeight > innerHeight * 0.8;

    const cutterOf = (element) => {
        while (getComputedStyle(element).overflowX === 'visible') element = element.parentElement;
        return element;
    };
    const isCutOff = (box, element) => {
        const cutter = cutterOf(element);
        const { overflowX, textOverflow } = getComputedStyle(cutter);
        const { left, right } = cutter.getBoundingClientRect();
        return (
            overflowX === 'hidden' &&
            textOverflow !== 'ellipsis' &&
            (box.left < left - SLACK || box.right > right + SLACK)
        );
    };

    const texts = document.createTreeWalker(screen, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
        const { currentNode: text } = texts;
        if (isCovered(text.parentElement)) continue;
        for (const { 0: word, index } of text.data.matchAll(/[^\s\-–/]+/g)) {
            const range = new Range();
            range.setStart(text, index);
            range.setEnd(text, index + word.length);
            const boxes = [...range.getClientRects()];
            const isAddress = /@|:\/\/|\.gov/.test(text.data);
            if (!isAddress && boxes.some(({ top }) => top !== boxes[0].top)) faults.push(`split: ${word}`);
            if (boxes.some((box) => isCutOff(box, text.parentElement))) faults.push(`cut off: ${word}`);
        }
    }

    for (const control of screen.querySelectorAll('[role=button], [role=radio], [role=checkbox], [role=switch]')) {
        const size = Math.min(control.offsetWidth, control.offsetHeight);
        if (size > 0 && size < THUMB && !isCovered(control)) faults.push(`a ${control.role} of ${size} points`);
    }
    return faults;
};
