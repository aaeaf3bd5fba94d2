import SubjectRow from "@/components/grades/SubjectRow";
import AdBanner from "@/components/home/AdBanner";
import HomeSummary from "@/components/home/HomeSummary";
import Select from "@/components/inputs/Select";
import ListScreen from "@/components/lists/ListScreen";
import {attempt} from "@/components/overlays/attempt";
import NextSession from "@/components/plan/NextSession";
import Section from "@/components/ui/Section";
import {findSemester, semesterChoices, timeline} from "@/lib/gradebook/lookup";
import {offTargetSummary} from "@/lib/grades/display";
import {isOffTarget} from "@/lib/grades/targets";
import {forecastOf} from "@/lib/prediction/forecast";
import {changeSettings} from "@/store/gradebook";
import {useBook} from "@/store/hooks";
import {useAd} from "@/store/useAd";

export default function Home() {
    const {years, settings} = useBook();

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
            <HomeSummary place={place} forecast={forecastOf(years, settings.maxMark)} />
            <NextSession />
            {offTarget.length > 0 ? <Section heading="Off target" /> : null}
        </>
    );

    return (
        <>
            <ListScreen
                header={header}
                records={offTarget}

                renderRow={(subject) => (
                    <SubjectRow subject={subject} detail={offTargetSummary(subject, settings.maxMark)} />
                )}
            />
            <AdBanner ad={ad} />
        </>
    );
}
