import { positionForm } from '../../../rules/clubs';
import { hasPosition, positionInWords, readPosition } from '../../../rules/position';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import ClubFormSheet from './ClubFormSheet';

const PositionField = (field) => {
    const position = readPosition(field.value);
    return (
        <Field
            icon="location-outline"
            label="Latitude and longitude"
            placeholder="51.5375, -0.9003"
            hint={position && `Read as ${positionInWords(position)}`}
            autoCapitalize="none"
            autoCorrect={false}
            {...field}
        />
    );
};

const PositionSheet = ({ club, onClose }) => (
    <ClubFormSheet
        title="Location"
        subtitle="Where the weather on Home is for"
        schema={positionForm}
        initialValues={{ position: hasPosition(club) ? positionInWords(club) : '' }}
        onClose={onClose}
    >
        {(bind) => (
            <>
                <AppText tone="second">
                    In a map app, press and hold on the boathouse, copy its coordinates and paste them here.
                </AppText>
                <PositionField {...bind('position')} />
            </>
        )}
    </ClubFormSheet>
);

export default PositionSheet;
