import { GAP, GUTTER, themedStyles } from '../src/theme';
import Column from './Column';

const ActionBar = ({ bottomInset, children }) => (
    <Column gap={10} style={[useStyles().bar, { paddingBottom: Math.max(bottomInset, GAP) }]}>
        {children}
    </Column>
);

const useStyles = themedStyles((colours) => ({
    bar: {
        paddingHorizontal: GUTTER,
        paddingTop: GAP,
        backgroundColor: colours.card,
        borderTopWidth: 1,
        borderTopColor: colours.line,
    },
}));

export default ActionBar;
