import { SPLIT_M, splitsOf, TARGET_FIELD } from '../../../rules/erg';
import { ergClock, metres, targetInWords } from '../../../rules/ergTyping';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { themedStyles } from '../../src/theme';
import Caption from './Caption';

const ACROSS = 4;

const intervalCells = (result) =>
    splitsOf(result).map((split, index) => ({
        figure: ergClock(split.paceTenths),
        note: `${index + 1} · ${targetInWords(result.fixed, split[TARGET_FIELD[result.fixed]])}`,
    }));

// A long piece's even splits are all alike, so its first few and its last stand for the rest.
const evenCells = (result) => {
    const cells = splitsOf(result).map((split, index) => ({
        figure: ergClock(split.timeTenths),
        note: targetInWords('distance', index * SPLIT_M + split.distanceM),
    }));
    if (cells.length > ACROSS) cells.splice(2, cells.length - 3, { figure: '…', note: `${cells.length - 3} more` });
    return cells;
};

/** For a hero: each interval's pace, or a piece's even 500 m splits. */
const Splits = ({ result }) => {
    const styles = useStyles();
    const { intervals, distanceM, timeTenths } = result;
    return (
        <Column gap={6}>
            <Caption tone="onColour">
                {intervals ? `Splits · ${metres(distanceM)} in ${ergClock(timeTenths)}` : 'Even 500 m splits'}
            </Caption>
            <Row wrap top gap={0} rowGap={10} style={styles.cells}>
                {(intervals ? intervalCells : evenCells)(result).map(({ figure, note }) => (
                    <Column key={note} accessible style={styles.cell}>
                        <AppText size="bold" tone="onColour">
                            {figure}
                        </AppText>
                        <AppText size="tiny" tone="onColour">
                            {note}
                        </AppText>
                    </Column>
                ))}
            </Row>
        </Column>
    );
};

const useStyles = themedStyles((colours) => ({
    cells: { marginRight: -4 },
    cell: {
        width: `${100 / ACROSS - 1.5}%`,
        marginRight: '1.4%',
        paddingTop: 5,
        borderTopWidth: 3,
        borderTopColor: colours.onColour,
    },
}));

export default Splits;
