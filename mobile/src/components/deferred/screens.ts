// Everything beyond Start and the feed, as one chunk that loads after them. With a chunk for each
// route, Metro would put what they share, the form libraries above all, back in the first load.

export { AccountScreen } from '@/components/account/AccountScreen';
export { DogFarewell } from '@/components/alaala/DogFarewell';
export { DogMemorial } from '@/components/alaala/DogMemorial';
export { MemorialWall } from '@/components/alaala/MemorialWall';
export { PetFarewell } from '@/components/alaala/PetFarewell';
export { PetMemorial } from '@/components/alaala/PetMemorial';
export { CommunityMap } from '@/components/map/CommunityMap';
export { Celebration } from '@/components/missing/found/Celebration';
export { CorrectReport } from '@/components/missing/reporting/CorrectReport';
export { ReportMissing } from '@/components/missing/reporting/ReportMissing';
export { ModerationScreen } from '@/components/moderation/ModerationScreen';
export { OutboxScreen } from '@/components/outbox/OutboxScreen';
export { OwnPetList } from '@/components/pets/OwnPetList';
export { OwnPetScreen } from '@/components/pets/OwnPetScreen';
export { PetEditor } from '@/components/pets/PetEditor';
export { NamingPoll } from '@/components/polls/NamingPoll';
export { ProfileScreen } from '@/components/profile/ProfileScreen';
export { ReminderEditor } from '@/components/reminders/ReminderEditor';
export { ReportForm } from '@/components/reports/ReportForm';
export { AddressStep } from '@/components/signIn/AddressStep';
export { CodeStep } from '@/components/signIn/CodeStep';
export { TagCorrectionForm } from '@/components/tagging/TagCorrectionForm';
export { TagForm } from '@/components/tagging/TagForm';
