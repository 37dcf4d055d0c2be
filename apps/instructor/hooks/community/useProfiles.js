import * as profilesApi from "@rostrum/api/resources/profiles";
import { showErrorToast } from "@rostrum/ui";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useLibraryMutation } from "../library/useLibraryMutation";
import { usePagedQuery } from "../usePagedQuery";

const LIST_REQUESTS_BY_RELATION = {
  followers: profilesApi.listFollowers,
  following: profilesApi.listFollowing,
};

function getProfileKey(profileId) {
  return ["community", "profiles", profileId];
}

export function useProfile(profileId) {
  return useQuery({
    queryKey: getProfileKey(profileId),
    queryFn: () => profilesApi.getProfile(profileId),
  });
}

/** `relation` is "followers" or "following". */
export function useRelatedProfiles(profileId, relation) {
  return usePagedQuery({
    queryKey: [...getProfileKey(profileId), relation],
    loadPage: (cursor) =>
      LIST_REQUESTS_BY_RELATION[relation](profileId, { cursor }),
  });
}

/** The mutation's variable is the requested `isFollowed`. */
export function useSetFollow(profileId) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(isFollowed) {
      const writeFollow = isFollowed
        ? profilesApi.followProfile
        : profilesApi.unfollowProfile;
      await writeFollow(profileId);
      return profilesApi.getProfile(profileId);
    },
    onSuccess: (profile) =>
      queryClient.setQueryData(getProfileKey(profileId), profile),
    onError: showErrorToast,
  });
}

export function useBlockedProfiles() {
  return useQuery({
    queryKey: ["community", "blocks"],
    queryFn: profilesApi.listBlockedProfiles,
  });
}

export function useUnblockProfile() {
  return useLibraryMutation(profilesApi.unblockProfile);
}
