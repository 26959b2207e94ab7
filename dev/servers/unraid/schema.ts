import { hasUnraidFeature, type UNRAID_FEATURE_VERSIONS } from "@reelhand/models/unraid";
import { buildSchema, type GraphQLSchema } from "graphql";

/** Builds the part of Unraid's schema that the fake serves, as a production server of `apiVersion` has it. */
export const buildUnraidSchema = (apiVersion: string): GraphQLSchema => {
	const includeFrom = (feature: keyof typeof UNRAID_FEATURE_VERSIONS, fields: string): string =>
		hasUnraidFeature(apiVersion, feature) ? fields : "";
	return buildSchema(`
		scalar PrefixedID
		scalar BigInt
		scalar DateTime
		enum NotificationType { UNREAD ARCHIVE }
		enum NotificationImportance { ALERT INFO WARNING }
		input NotificationFilter { type: NotificationType!, importance: NotificationImportance, offset: Int!, limit: Int! }

		type InfoOs { hostname: String, uptime: String }
		type CoreVersions { unraid: String, api: String }
		type InfoVersions { core: CoreVersions! }
		type Info { os: InfoOs!, versions: InfoVersions! }
		type CpuUtilization { percentTotal: Float! }
		type MemoryUtilization { total: BigInt!, percentTotal: Float! }
		type Metrics { cpu: CpuUtilization, memory: MemoryUtilization }

		type Capacity { total: String!, used: String! }
		type ArrayCapacity { kilobytes: Capacity! }
		type ParityCheck { status: String!, progress: Int, date: DateTime }
		type ArrayDisk { name: String, status: String, size: BigInt, fsSize: BigInt, fsUsed: BigInt, temp: Int, numErrors: BigInt }
		type UnraidArray {
			state: String!, capacity: ArrayCapacity!, parityCheckStatus: ParityCheck!, boot: ArrayDisk
			parities: [ArrayDisk!]!, disks: [ArrayDisk!]!, caches: [ArrayDisk!]!
		}
		type Vars { mdNumMissing: Int, mdNumDisabled: Int, sbSyncErrs: Int }
		type Share { name: String, free: BigInt, used: BigInt }
		type Flash { vendor: String!, product: String! }
		type Notification { id: PrefixedID!, title: String!, subject: String!, description: String!, importance: String! }
		type Notifications { list(filter: NotificationFilter!): [Notification!]! }

		type ContainerPort { publicPort: Int }
		type DockerContainer {
			id: PrefixedID!, names: [String!]!, image: String!, state: String!, status: String!
			autoStart: Boolean!, ports: [ContainerPort!]!
			${includeFrom("containerExtras", "webUiUrl: String, isUpdateAvailable: Boolean")}
		}
		type LogLine { timestamp: DateTime!, message: String! }
		type ContainerLogs { lines: [LogLine!]! }
		type Docker {
			containers(skipCache: Boolean! = false): [DockerContainer!]!
			${includeFrom("containerExtras", "logs(id: PrefixedID!, tail: Int): ContainerLogs!")}
		}
		type DockerMutations {
			start(id: PrefixedID!): DockerContainer!
			stop(id: PrefixedID!): DockerContainer!
			${includeFrom("containerExtras", "unpause(id: PrefixedID!): DockerContainer!")}
			${includeFrom("containerRestart", "restart(id: PrefixedID!): DockerContainer!")}
		}

		type VmDomain { id: PrefixedID!, name: String, state: String! }
		type Vms { domains: [VmDomain!] }
		type VmMutations {
			start(id: PrefixedID!): Boolean!, stop(id: PrefixedID!): Boolean!
			pause(id: PrefixedID!): Boolean!, resume(id: PrefixedID!): Boolean!
		}

		type Query {
			isSSOEnabled: Boolean!, info: Info!, metrics: Metrics!, array: UnraidArray!, vars: Vars!
			shares: [Share!]!, flash: Flash!, notifications: Notifications!, docker: Docker!, vms: Vms!
		}
		type Mutation { docker: DockerMutations!, vm: VmMutations!, archiveNotification(id: PrefixedID!): Notification! }
	`);
};
