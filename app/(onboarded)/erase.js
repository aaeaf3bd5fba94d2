import EraseForm from "@/components/settings/EraseForm";

export default function Erase() {
    return <EraseForm />;
}
