import YearForm from "@/components/schoolYear/YearForm";

export default function CreateYear() {
    return <YearForm />;
}
