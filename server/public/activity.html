<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Open in Rostrum Student</title>
    <link rel="stylesheet" href="/activity.css" />
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main>
      <h1>Rostrum</h1>
      <p>Your instructor shared a quiz or poll with you.</p>
      <a href="rostrum-student://activities/{{activityId}}"
        >Open in Rostrum Student</a
      >
      <p>Open this link on the phone that has the app.</p>
    </main>
  </body>
</html>
