import AdBanner from "../../../components/AdBanner";
import {attempt} from "../../../components/attempt";
import HomeSummary from "../../../components/grades/HomeSummary";
import SubjectRow from "../../../components/grades/SubjectRow";
import Select from "../../../components/inputs/Select";
import ListScreen from "../../../components/lists/ListScreen";
import NextSession from "../../../components/plan/NextSession";
import Section from "../../../components/Section";
import {useNow} from "../../../components/useNow";
import {offTargetSummary} from "../../../lib/display";
import {findSemester, semesterChoices, timeline} from "../../../lib/gradebook/lookup";
import {forecastOf} from "../../../lib/prediction/forecast";
import {isOffTarget} from "../../../lib/targets";
import {changeSettings} from "../../../store/gradebook";
import {useNextSession} from "../../../store/sessions";
import {useBook} from "../../../store/useScreenState";
import {useAd} from "../../../store/useAd";

export default function Home() {
    const {years, settings} = useBook();
    const nextSession = useNextSession(useNow());
    const ad = useAd();
    const place = findSemester(years, settings.currentSemesterId);
    const offTarget = place?.semester.subjects.filter(isOffTarget) ?? [];

    function handleSemester(currentSemesterId) {
        attempt(() => changeSettings({currentSemesterId}));
    }

    const header = (
        <>
            {place ? (
                <Section>
                    <Select
                        label="Current semester"
                        options={semesterChoices(timeline(years))}
                        value={place.semester.id}
                        onChange={handleSemester}
                    />
                </Section>
            ) : null}
            <HomeSummary place={place} forecast={forecastOf(years, settings.maxMark)} settings={settings} />
            <NextSession query={nextSession} />
            {offTarget.length > 0 ? <Section heading="Off target" /> : null}
        </>
    );

    return (
        <>
            <ListScreen
                header={header}
                records={offTarget}
                initialNumToRender={3}
                renderRow={(subject) => (
                    <SubjectRow
                        subject={subject}
                        detail={offTargetSummary(subject, settings.maxMark)}
                        settings={settings}
                    />
                )}
            />
            <AdBanner ad={ad} />
        </>
    );
}
