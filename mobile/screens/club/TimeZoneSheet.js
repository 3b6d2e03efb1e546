import { useState } from 'react';
import { clubChanges } from '../../../rules/clubs';
import { clubTime } from '../../../rules/clubTime';
import ChoiceRow from '../../components/ChoiceRow';
import InlineNotice from '../../components/InlineNotice';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SearchField from '../../components/SearchField';
import { cityOf, findZones } from '../../src/utils/timeZones';
import ClubFormSheet from './ClubFormSheet';

const ZoneChoice = ({ saved, value, onChange }) => {
    const [search, setSearch] = useState('');
    const zones = findZones(search, value);
    return (
        <>
            <SearchField placeholder="Search for a city" onSearch={setSearch} />
            <RowGroup role={zones.length > 0 ? 'radiogroup' : undefined} aria-label="Time zone">
                {zones.map((zone) => (
                    <ChoiceRow
                        key={zone}
                        title={cityOf(zone)}
                        detail={`${zone.split('/')[0]} · ${clubTime(zone).clock()} there now`}
                        isChosen={zone === value}
                        onPress={() => onChange(zone)}
                    />
                ))}
                {zones.length === 0 && <ListRow title="No such zone" detail="Try the nearest capital or large city" />}
            </RowGroup>
            {value !== saved && (
                <InlineNotice
                    tone="amber"
                    text={`Sessions already planned do not move. They will be shown in ${cityOf(value)} time, so check them afterwards.`}
                />
            )}
        </>
    );
};

const TimeZoneSheet = ({ club: { timeZone }, onClose }) => (
    <ClubFormSheet
        title="Time zone"
        subtitle="Every time in the app is shown in it"
        schema={clubChanges}
        initialValues={{ timeZone }}
        onClose={onClose}
    >
        {(bind) => <ZoneChoice saved={timeZone} {...bind('timeZone')} />}
    </ClubFormSheet>
);

export default TimeZoneSheet;
