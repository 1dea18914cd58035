from dataclasses import replace


def test_config_reports_configured_features(app, client, gateways):
    app.state.gateways = replace(gateways, apple=None, weather=None)

    assert client.get("/config").json() == {
        "publicUrl": "https://damla.example",
        "features": {
            "appleSignIn": False,
            "googleSignIn": True,
            "appleWallet": False,
            "googleWallet": False,
            "weather": False,
        },
    }
