import { useProfileSetting, type Profile } from '@/features/profile';
import { ToggleRow, type IconComponent } from '@/shared/ui';

type BooleanSetting = {
  [Name in keyof Profile]: Profile[Name] extends boolean ? Name : never;
}[keyof Profile];

type SettingToggleProps = {
  profile: Profile;
  name: BooleanSetting;
  title: string;
  subtitle?: string;
  icon: IconComponent;
};

export function SettingToggle({ profile, name, ...row }: SettingToggleProps) {
  const [value, setValue] = useProfileSetting(profile, name);
  return <ToggleRow value={value} onValueChange={setValue} {...row} />;
}
