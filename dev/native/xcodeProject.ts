import { parse } from '@bacons/xcode/json';
import { readText } from './projectFiles';

/** The fields that the checks read, from all kinds of objects. */
interface XcodeObject {
  isa: string;
  name: string;
  path: string;
  fileRef: string;
  files: string[];
  children?: string[];
  buildPhases: string[];
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: Record<string, string>;
}

export const projectText = readText('ios/Damla.xcodeproj/project.pbxproj');

export const objects = parse(projectText).objects as unknown as Record<
  string,
  XcodeObject
>;

function getTarget(targetName: string): XcodeObject {
  return Object.values(objects).filter(
    ({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName,
  )[0];
}

/** Return the paths, relative to `ios`, in the target's build phases of type `phaseType`. */
export function getPhasePaths(targetName: string, phaseType: string): string[] {
  return getTarget(targetName)
    .buildPhases.filter(id => objects[id].isa === phaseType)
    .flatMap(id => objects[id].files)
    .map(id => objects[id].fileRef)
    .flatMap(id => objects[id].children ?? id)
    .map(id => objects[id].path);
}

/** Return the setting's distinct values over the target's configurations. */
export function getSettingValues(targetName: string, key: string): string[] {
  const { buildConfigurations } =
    objects[getTarget(targetName).buildConfigurationList];
  return [
    ...new Set(buildConfigurations.map(id => objects[id].buildSettings[key])),
  ];
}
