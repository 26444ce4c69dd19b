rules_version = '2';

// {{notice}}
// Whatever is not allowed below is refused: deletes, unknown collections, and every write to
// members, roles, join codes and the deletion mark, which belong to the Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      allow get: if request.auth.uid == userId;
    }

    match /deletedRanches/{ranchId} {
      allow get: if true;
    }

    match /ranches/{ranchId} {
      // A sign-in token outlives its revocation by up to an hour, so it is never trusted alone.
      function role() {
        let member = get(/databases/$(database)/documents/ranches/$(ranchId)/members/$(request.auth.uid)).data;
        let ranch = get(/databases/$(database)/documents/ranches/$(ranchId)).data;
        return 'leftAt' in member || ranch.deletionRequestedAt != null ? 'none' : member.role;
      }

      function isMember() {
        return role() in ['owner', 'hand'];
      }

      allow get: if isMember();
      allow update: if role() == 'owner' && isSettingsChange(resource.data, request.resource.data);

      match /members/{userId} {
        allow read: if isMember();
      }

      match /private/invite {
        allow get: if role() == 'owner';
      }

      // A phone learns the server's time by writing this and reading it back.
      match /clocks/{userId} {
        allow get: if request.auth.uid == userId && isMember();
        allow create, update: if request.auth.uid == userId && isMember()
          && request.resource.data == {'syncedAt': request.time};
      }

      // {{collections}}
    }

    function isSettingsChange(before, d) {
      return d.diff(before).affectedKeys().hasOnly(['name', 'units', 'currency', 'updatedAt'])
        && isTime(d.updatedAt) && d.updatedAt >= before.updatedAt
        && hasSettings(d)
        && minorUnit(d.currency) == minorUnit(before.currency);
    }

    // Only its author writes a document. An equal time is let through, so that a replay is harmless.
    function isOwnWork(d) {
      return d.createdBy == request.auth.uid
        && (resource == null || resource.data.createdBy == d.createdBy && d.updatedAt >= resource.data.updatedAt)
        && d.syncedAt == request.time
        && isId(d.id) && isTime(d.createdAt) && isTime(d.updatedAt) && d.deleted is bool;
    }

    function isOriginal(name, d) {
      return name == d.id && !('corrects' in d);
    }

    function ownerMayWrite(name, d) {
      return isOwnWork(d) && (isOriginal(name, d) || name == correctionName(d.id) && isTime(d.corrects));
    }

    function crewMayWrite(role, name, d) {
      return role == 'owner'
        ? ownerMayWrite(name, d)
        : role == 'hand' && isOwnWork(d) && isOriginal(name, d) && d.get('status', '') != 'sold';
    }

    function stampFields() {
      return ['id', 'createdBy', 'createdAt', 'updatedAt', 'deleted', 'corrects', 'syncedAt'];
    }

    function contentFields(d) {
      return d.keys().removeAll(stampFields());
    }

    function isTime(value) {
      return value is int && value >= 0 && value <= 9007199254740991;
    }

    // Counts characters as the app does: an accented letter or an emoji is one.
    function length(text) {
      return text.replace('[^ -~]', '.').size();
    }

    // Rules have no loops, so a list of text is checked as one line.
    function allMatch(list, pattern) {
      let line = list.join(' ');
      return list == [] || line.split(' ') == list && (line + ' ').matches('((' + pattern + ') )+');
    }

    // {{checks}}
  }
}
