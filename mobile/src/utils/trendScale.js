// Round steps in tenths of a second, which are round in metres too.
const STEPS = [10, 20, 50, 100, 200, 300, 600, 1200, 3000, 6000, 18_000, 36_000, 180_000, 720_000];
const MOST_STEPS = 3;

/** Evenly spaced round values, lowest first, that take in all of `values`. */
export const ticksAround = (values) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const stepsOf = (step) => Math.max(1, Math.ceil(high / step) - Math.floor(low / step));
    const step = STEPS.find((each) => stepsOf(each) <= MOST_STEPS) ?? high;
    return Array.from({ length: stepsOf(step) + 1 }, (_, index) => (Math.floor(low / step) + index) * step);
};
