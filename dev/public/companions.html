<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width" />
		<title>Reelhand companions</title>
		<style>
			body { display: grid; justify-items: center; gap: 16px; margin: 24px 16px; font: 15px system-ui; color: #f6f2ee; background: #34302e; }
			p, h2 { margin: 0; }
			small { color: #cbc3bd; }
			button, input, .line { box-sizing: border-box; padding: 9px 10px; border: 0; border-radius: 10px; font: inherit; color: inherit; text-align: left; background: #242120; }
			#watch { display: grid; align-content: start; gap: 4px; box-sizing: border-box; width: 208px; height: 248px; padding: 14px 8px; overflow-y: auto; border-radius: 40px; background: black; scrollbar-width: none; }
			#watch h2 { padding: 8px 10px 0; font-size: 12px; color: #cbc3bd; }
			#watch small { display: block; }
			#watch input { width: 100%; }
			#widget { display: grid; gap: 5px; width: 310px; padding: 14px; border-radius: 20px; background: #1c1918; }
			#widget a { display: flex; justify-content: space-between; gap: 8px; font-size: 13px; color: inherit; text-decoration: none; }
		</style>
		<script type="module" src="companions.js"></script>
	</head>
	<body>
		<p>Keep the app open in another tab. It plays the phone.</p>
		<section id="watch" aria-label="Watch"></section>
		<section id="widget" aria-label="Widget"></section>
		<button id="refresh" type="button">Run the background refresh (at most every 30 minutes)</button>
	</body>
</html>
